import { useStore } from "zustand";
import type { LifecycleState } from "../adapters/appLifecycle";
import { useRuntime } from "../context/RuntimeContext";
import type { DeviceLocale } from "../domain/dateFormat";

export function useIsOnline(): boolean {
  return useStore(useRuntime().stores.device, (state) => state.isOnline);
}

export function useIsReduceMotionEnabled(): boolean {
  return useStore(useRuntime().stores.device, (state) => state.isReduceMotionEnabled);
}

export function useLifecycleState(): LifecycleState {
  return useStore(useRuntime().stores.device, (state) => state.lifecycleState);
}

export function useLocale(): DeviceLocale {
  return useStore(useRuntime().stores.device, (state) => state.locale);
}
