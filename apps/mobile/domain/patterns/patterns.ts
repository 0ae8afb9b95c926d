import {
  interpretDreamRequestPatternSummaryOneMax,
  WakeEmotion,
} from "@stillmere/shared/schemas";
import { MOOD_LABELS, moodSchema } from "../companion/mood";
import { formatCount, truncateText } from "../text";
import { type Bucket, describePeriod, type Period, sumBuckets } from "./period";
import type { DreamSymbols, RecurringSymbol } from "./symbols";

const SUMMARY_EMOTION_COUNT = 3;
const SUMMARY_SYMBOL_COUNT = 5;

export interface EmotionCount {
  emotion: WakeEmotion;
  dreamCount: number;
}

export interface Patterns {
  period: Period;
  moodBuckets: Bucket[];
  /** Each `total` is in seconds. */
  listeningBuckets: Bucket[];
  emotionCounts: EmotionCount[];
  recurringSymbols: RecurringSymbol[];
  dreamCount: number;
  conversationCount: number;
}

export interface WeekActivity {
  dreamCount: number;
  listenedMinutes: number;
  /** Dreams plus meditations for each of the last seven days, oldest first. */
  dailyEntryCounts: number[];
}

/** Returns the emotions that occur in `dreams`, most frequent first. */
export function countEmotions(dreams: DreamSymbols[]): EmotionCount[] {
  return WakeEmotion.options
    .map((emotion) => ({
      emotion,
      dreamCount: dreams.filter((dream) => dream.wakeEmotion === emotion).length,
    }))
    .filter(({ dreamCount }) => dreamCount > 0)
    .sort((first, second) => second.dreamCount - first.dreamCount);
}

export function sumMinutes(listeningBuckets: Bucket[]): number {
  return Math.round(sumBuckets(listeningBuckets, "total") / 60);
}

/** Returns the lowercase label nearest to the mean. `moodBuckets` must hold at least one sample. */
export function describeMeanMood(moodBuckets: Bucket[]): string {
  const mean = sumBuckets(moodBuckets, "total") / sumBuckets(moodBuckets, "sampleCount");
  return MOOD_LABELS[moodSchema.parse(Math.round(mean))].toLowerCase();
}

export function hasAnyActivity(patterns: Patterns): boolean {
  return (
    patterns.dreamCount +
      patterns.conversationCount +
      sumMinutes(patterns.listeningBuckets) >
    0
  );
}

/** Describes `patterns` for the model. Returns null when there is no mood and nothing repeats. */
export function summarizePatterns(patterns: Patterns): string | null {
  const moodCount = sumBuckets(patterns.moodBuckets, "sampleCount");
  const emotions = patterns.emotionCounts
    .filter(({ dreamCount }) => dreamCount > 1)
    .slice(0, SUMMARY_EMOTION_COUNT)
    .map(({ emotion, dreamCount }) => `${emotion} (${dreamCount} dreams)`);
  const symbols = patterns.recurringSymbols
    .slice(0, SUMMARY_SYMBOL_COUNT)
    .map(({ label, dreamCount }) => `${label} (${dreamCount} dreams)`);

  const sentences = [
    moodCount > 0 &&
      `Average mood: ${describeMeanMood(patterns.moodBuckets)} (${formatCount(moodCount, "tag")}).`,
    emotions.length > 0 && `Frequent emotions on waking: ${emotions.join(", ")}.`,
    symbols.length > 0 && `Recurring symbols: ${symbols.join(", ")}.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return truncateText(
    `From ${describePeriod(patterns.period)}. ${sentences.join(" ")}`,
    interpretDreamRequestPatternSummaryOneMax,
  );
}
