const LOCK_TIMEOUT_MS = 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

/** The user can set the wall clock, and the monotonic clock stops while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** True when either clock advanced by the timeout, or the wall clock was set back. */
export function isLockDue(suspendedAt: ClockReading, resumedAt: ClockReading): boolean {
  const wallElapsedMs = resumedAt.wallMs - suspendedAt.wallMs;
  const monotonicElapsedMs = resumedAt.monotonicMs - suspendedAt.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return (
    wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
