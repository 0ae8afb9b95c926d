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
import { bucketSamples, getPeriodRange, type Period } from "../../domain/patterns/period";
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
  const dreams = listDreamSamples(db, range);
  const plays = listListeningSamples(db, range);
  const days = bucketSamples([...dreams, ...plays], "week", now);
  return {
    dreamCount: dreams.length,
    listenedMinutes: sumMinutes(bucketSamples(plays, "week", now)),
    dailyEntryCounts: days.map((day) => day.sampleCount),
  };
}
