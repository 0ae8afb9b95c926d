import { useSyncExternalStore } from "react";
import { subscribeToClock } from "./externalStore";

/** Counts down to 0. It reads the clock, because timers stop while the app is in the background. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
