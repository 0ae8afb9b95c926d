import { AppState } from "react-native";

/** "inactive" is iOS's state under the app switcher, a system dialog or an incoming call. */
export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): void;
}

export const deviceAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    AppState.addEventListener("change", (state) => {
      listener(state === "active" || state === "background" ? state : "inactive");
    });
  },
};
