import { createStore, type StoreApi } from "zustand/vanilla";
import type { LifecycleState } from "../adapters/appLifecycle";
import type { AppDependencies } from "../adapters/dependencies";
import type { DeviceLocale } from "../domain/dateFormat";

export interface DeviceState {
  isOnline: boolean;
  lifecycleState: LifecycleState;
  isReduceMotionEnabled: boolean;
  locale: DeviceLocale;
}

/** Creates a store that follows the device for the lifetime of the process. */
export function createDeviceStore(dependencies: AppDependencies): StoreApi<DeviceState> {
  const { accessibility, appLifecycle, localization, networkMonitor } = dependencies;
  const store = createStore<DeviceState>(() => ({
    isOnline: true,
    lifecycleState: "active",
    isReduceMotionEnabled: false,
    locale: localization.getLocale(),
  }));

  networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));
  accessibility.subscribeToReduceMotion((isReduceMotionEnabled) =>
    store.setState({ isReduceMotionEnabled }),
  );
  // Android does not restart the app when the user changes the locale.
  appLifecycle.subscribe((lifecycleState) =>
    store.setState({ lifecycleState, locale: localization.getLocale() }),
  );
  return store;
}
