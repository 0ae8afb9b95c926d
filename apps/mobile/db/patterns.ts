import {
  and,
  between,
  type Column,
  count,
  countDistinct,
  eq,
  isNotNull,
  type SQL,
} from "drizzle-orm";
import { parseCalendarDate, type TimeRange } from "../domain/calendarDate";
import type { Sample } from "../domain/patterns/period";
import type { Database } from "./database";
import { isDreamInRange } from "./dreams";
import { messages } from "./schema/conversations";
import { dreams } from "./schema/dreams";
import { sessionPlays } from "./schema/meditations";

function isTimestampInRange(column: Column, { start, end }: TimeRange): SQL {
  return between(column, start.toISOString(), end.toISOString());
}

export function listMoodSamples(db: Database, range: TimeRange): Sample[] {
  return db
    .select({ createdAt: messages.createdAt, mood: messages.mood })
    .from(messages)
    .where(and(isTimestampInRange(messages.createdAt, range), isNotNull(messages.mood)))
    .all()
    .map(({ createdAt, mood }) => ({ time: new Date(createdAt), value: Number(mood) }));
}

/** Returns the seconds of each play, at the time when it started. */
export function listListeningSamples(db: Database, range: TimeRange): Sample[] {
  return db
    .select({ startedAt: sessionPlays.startedAt, value: sessionPlays.listenedSec })
    .from(sessionPlays)
    .where(isTimestampInRange(sessionPlays.startedAt, range))
    .all()
    .map(({ startedAt, value }) => ({ time: new Date(startedAt), value }));
}

/** Returns the number of dreams for each day with at least one. */
export function listDreamSamples(db: Database, range: TimeRange): Sample[] {
  return db
    .select({ dreamDate: dreams.dreamDate, value: count() })
    .from(dreams)
    .where(isDreamInRange(range))
    .groupBy(dreams.dreamDate)
    .all()
    .map(({ dreamDate, value }) => ({ time: parseCalendarDate(dreamDate), value }));
}

/** Counts the conversations in which the user wrote during `range`. */
export function countActiveConversations(db: Database, range: TimeRange): number {
  const row = db
    .select({ conversationCount: countDistinct(messages.conversationId) })
    .from(messages)
    .where(and(isTimestampInRange(messages.createdAt, range), eq(messages.role, "user")))
    .get();
  return row?.conversationCount ?? 0;
}
