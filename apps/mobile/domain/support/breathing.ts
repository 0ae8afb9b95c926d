export const BREATHING_DURATIONS_MIN = [1, 3, 5] as const;

export const PHASE_DURATIONS_SEC = { inhale: 4, exhale: 6 } as const;

export const BREATH_DURATION_SEC =
  PHASE_DURATIONS_SEC.inhale + PHASE_DURATIONS_SEC.exhale;

export type BreathPhase = keyof typeof PHASE_DURATIONS_SEC;

export const PHASE_LABELS: Record<BreathPhase, string> = {
  inhale: "Breathe in",
  exhale: "Breathe out",
};

export interface BreathPosition {
  phase: BreathPhase;
  /** The current second of the phase, counted from 1. */
  phaseSecond: number;
}

export function getBreathPosition(elapsedSec: number): BreathPosition {
  const offsetSec = elapsedSec % BREATH_DURATION_SEC;
  return offsetSec < PHASE_DURATIONS_SEC.inhale
    ? { phase: "inhale", phaseSecond: offsetSec + 1 }
    : { phase: "exhale", phaseSecond: offsetSec - PHASE_DURATIONS_SEC.inhale + 1 };
}
