import * as z from "zod";

export const MOODS = [1, 2, 3, 4, 5] as const;

export const moodSchema = z.literal(MOODS);

export type Mood = (typeof MOODS)[number];

export const MOOD_LABELS: Record<Mood, string> = {
  1: "Heavy",
  2: "Low",
  3: "Okay",
  4: "Good",
  5: "Bright",
};

export function isLowMood(mood: Mood | null): boolean {
  return mood !== null && mood <= 2;
}

export function describeMood(mood: Mood): string {
  return `Feeling ${MOOD_LABELS[mood].toLowerCase()}`;
}
