import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

interface ScreenWakeLockProps {
  /** Identifies this lock, so that releasing it leaves the others active. */
  tag: string;
}

/** Keeps the display on while it is mounted. */
export function ScreenWakeLock({ tag }: ScreenWakeLockProps): ReactNode {
  // Releasing the wake lock rejects when Android has already destroyed the activity.
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  return null;
}
