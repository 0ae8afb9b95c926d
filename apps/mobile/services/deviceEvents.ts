import type { DeviceState } from "../store/deviceStore";
import type { Account, AppRuntime } from "./runtime";

export function isDeviceOnline(runtime: AppRuntime): boolean {
  return runtime.stores.device.getState().isOnline;
}

/** Calls `listener` after each change of the device's state, until the account closes. */
export function subscribeToDevice(
  account: Account,
  listener: (state: DeviceState, previousState: DeviceState) => void,
): void {
  const unsubscribe = account.runtime.stores.device.subscribe(listener);
  account.signal.addEventListener("abort", unsubscribe);
}

/** Calls `listener` when the app returns to the foreground or regains its connection. */
export function subscribeToResume(account: Account, listener: () => void): void {
  subscribeToDevice(account, (state, previousState) => {
    const hasBecomeActive =
      state.lifecycleState === "active" && previousState.lifecycleState !== "active";
    const hasReconnected = state.isOnline && !previousState.isOnline;
    if (hasBecomeActive || hasReconnected) listener();
  });
}
