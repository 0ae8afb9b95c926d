import type { Meditation, MeditationCategory } from "@stillmere/shared/schemas";
import { findMediaFile, type MediaFile } from "./mediaFile";

export const CATEGORY_LABELS: Record<MeditationCategory, string> = {
  morning: "Morning",
  focus: "Focus",
  unwind: "Unwind",
  sleep: "Sleep",
  soundscape: "Soundscape",
};

export type Availability = "playable" | "locked" | "offline";

export interface PlaybackConditions {
  isSubscriber: boolean;
  isOnline: boolean;
  files: MediaFile[];
}

export function isLooping(meditation: Meditation): boolean {
  return meditation.kind === "ambient";
}

export function getAvailability(
  meditation: Meditation,
  { isSubscriber, isOnline, files }: PlaybackConditions,
): Availability {
  if (meditation.premium && !isSubscriber) return "locked";
  return isOnline || findMediaFile(files, meditation.id, "audio")
    ? "playable"
    : "offline";
}

export function listPlayable(
  meditations: Meditation[],
  conditions: PlaybackConditions,
): Meditation[] {
  return meditations.filter(
    (meditation) => getAvailability(meditation, conditions) === "playable",
  );
}

/** Puts what can be played first, then free before premium, and otherwise keeps the order. */
export function sortForLibrary(
  meditations: Meditation[],
  conditions: PlaybackConditions,
): Meditation[] {
  const getRank = (meditation: Meditation): number =>
    (getAvailability(meditation, conditions) === "playable" ? 0 : 2) +
    Number(meditation.premium);
  return [...meditations].sort((first, second) => getRank(first) - getRank(second));
}

export function formatLength(meditation: Meditation): string {
  if (isLooping(meditation)) return "Loops";
  return `${Math.max(1, Math.round(meditation.durationSec / 60))} min`;
}
