export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;

const FADE_DURATION_SEC = 20;

export type SleepTimerMinutes = (typeof SLEEP_TIMER_MINUTES)[number];

/** Counts seconds of audio, so a pause or a change of the clock does not shorten it. */
export interface SleepTimer {
  minutes: SleepTimerMinutes;
  remainingSec: number;
}

export function createSleepTimer(minutes: SleepTimerMinutes): SleepTimer {
  return { minutes, remainingSec: minutes * 60 };
}

export function advanceSleepTimer(timer: SleepTimer, playedSec: number): SleepTimer {
  return { ...timer, remainingSec: Math.max(0, timer.remainingSec - playedSec) };
}

/** The curve is quadratic, because a linear fade is heard as a sudden drop at its end. */
export function getFadeVolume(timer: SleepTimer | null): number {
  return timer ? Math.min(1, timer.remainingSec / FADE_DURATION_SEC) ** 2 : 1;
}
