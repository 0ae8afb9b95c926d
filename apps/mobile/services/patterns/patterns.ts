import type { Database } from "../../db/database";
import { listDreamSymbols } from "../../db/dreamSymbols";
import {
  countActiveConversations,
  listDreamSamples,
  listListeningSamples,
  listMoodSamples,
} from "../../db/patterns";
import {
  countEmotions,
  type Patterns,
  sumMinutes,
  type WeekActivity,
} from "../../domain/patterns/patterns";
import {
  bucketSamples,
  getPeriodRange,
  type Period,
  sumBuckets,
} from "../../domain/patterns/period";
import { findRecurringSymbols } from "../../domain/patterns/symbols";

export function loadPatterns(db: Database, period: Period, now: Date): Patterns {
  const range = getPeriodRange(period, now);
  const dreams = listDreamSymbols(db, range);
  return {
    period,
    moodBuckets: bucketSamples(listMoodSamples(db, range), period, now),
    listeningBuckets: bucketSamples(listListeningSamples(db, range), period, now),
    emotionCounts: countEmotions(dreams),
    recurringSymbols: findRecurringSymbols(dreams),
    dreamCount: dreams.length,
    conversationCount: countActiveConversations(db, range),
  };
}

export function loadWeekActivity(db: Database, now: Date): WeekActivity {
  const range = getPeriodRange("week", now);
  const dreamBuckets = bucketSamples(listDreamSamples(db, range), "week", now);
  const listeningBuckets = bucketSamples(listListeningSamples(db, range), "week", now);
  return {
    dreamCount: sumBuckets(dreamBuckets, "total"),
    listenedMinutes: sumMinutes(listeningBuckets),
    dailyEntryCounts: dreamBuckets.map(
      ({ total }, index) => total + (listeningBuckets[index]?.sampleCount ?? 0),
    ),
  };
}
