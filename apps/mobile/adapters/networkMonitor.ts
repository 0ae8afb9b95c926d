import { addEventListener, configure } from "@react-native-community/netinfo";

export interface NetworkMonitor {
  /** Calls `listener` with the current value and after each change. */
  subscribe(listener: (isOnline: boolean) => void): void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // NetInfo's reachability check would poll a third-party host.
    configure({ reachabilityShouldRun: () => false });
    addEventListener((state) => listener(state.isConnected !== false));
  },
};
