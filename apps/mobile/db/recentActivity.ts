import { subDays } from "date-fns/subDays";
import { and, between, desc, eq, gte, isNotNull } from "drizzle-orm";
import { toCalendarDate } from "../domain/calendarDate";
import type { RecentActivity } from "../domain/meditate/suggestion";
import type { Database } from "./database";
import { messages } from "./schema/conversations";
import { dreams } from "./schema/dreams";
import { sessionPlays } from "./schema/meditations";

const MOOD_WINDOW_DAYS = 1;
const PLAY_WINDOW_DAYS = 7;
const MAX_PLAY_COUNT = 12;

/** Reads what a suggestion depends on. Each query covers a bounded range of one index. */
export function readRecentActivity(db: Database, now: Date): RecentActivity {
  const moodStart = subDays(now, MOOD_WINDOW_DAYS).toISOString();
  const message = db
    .select({ mood: messages.mood })
    .from(messages)
    .where(
      and(
        between(messages.createdAt, moodStart, now.toISOString()),
        isNotNull(messages.mood),
      ),
    )
    .orderBy(desc(messages.createdAt))
    .limit(1)
    .get();
  const dream = db
    .select({ wakeEmotion: dreams.wakeEmotion })
    .from(dreams)
    .where(eq(dreams.dreamDate, toCalendarDate(now)))
    .orderBy(desc(dreams.createdAt))
    .limit(1)
    .get();
  const plays = db
    .select({ meditationId: sessionPlays.meditationId })
    .from(sessionPlays)
    .where(gte(sessionPlays.startedAt, subDays(now, PLAY_WINDOW_DAYS).toISOString()))
    .orderBy(desc(sessionPlays.startedAt))
    .limit(MAX_PLAY_COUNT)
    .all();

  return {
    mood: message?.mood ?? null,
    wakeEmotion: dream?.wakeEmotion ?? null,
    playedIds: plays.map(({ meditationId }) => meditationId),
  };
}
