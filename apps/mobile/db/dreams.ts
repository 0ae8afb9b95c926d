import {
  between,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  and,
  type SQL,
  sql,
} from "drizzle-orm";
import { type TimeRange, toCalendarDate } from "../domain/dreams/calendarDate";
import type { DreamEntry, DreamSummary } from "../domain/dreams/dream";
import type { DreamSymbols } from "../domain/patterns/symbols";
import type { Database } from "./database";
import { isCurrentInterpretation } from "./interpretations";
import { dreams, interpretations } from "./schema/dreams";

const EXCERPT_LENGTH = 240;
const NEWEST_FIRST = [desc(dreams.dreamDate), desc(dreams.createdAt), desc(dreams.id)];

export function isDreamInRange({ start, end }: TimeRange): SQL {
  return between(dreams.dreamDate, toCalendarDate(start), toCalendarDate(end));
}

export function findDream(db: Database, dreamId: string): DreamEntry | null {
  return db.select().from(dreams).where(eq(dreams.id, dreamId)).get() ?? null;
}

export function countDreams(db: Database): number {
  return db.select({ rowCount: count() }).from(dreams).get()?.rowCount ?? 0;
}

export interface DreamPage {
  after: DreamSummary | null;
  limit: number;
}

/** Returns a page, newest first, of all dreams or of those in `dreamIds`. */
export function listDreamSummaries(
  db: Database,
  { after, limit }: DreamPage,
  dreamIds?: string[],
): DreamSummary[] {
  const isAfterCursor = after
    ? sql`(${dreams.dreamDate}, ${dreams.createdAt}, ${dreams.id}) < (${after.dreamDate}, ${after.createdAt}, ${after.id})`
    : undefined;
  return db
    .select({
      id: dreams.id,
      title: dreams.title,
      dreamDate: dreams.dreamDate,
      wakeEmotion: dreams.wakeEmotion,
      recurring: dreams.recurring,
      createdAt: dreams.createdAt,
      excerpt: sql<string>`substr(${dreams.description}, 1, ${EXCERPT_LENGTH})`,
      isInterpreted: isNotNull(interpretations.id).mapWith(Boolean),
    })
    .from(dreams)
    .leftJoin(interpretations, isCurrentInterpretation(db))
    .where(and(isAfterCursor, dreamIds && inArray(dreams.id, dreamIds)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** Returns, newest first, the symbols of all dreams or of those in `range`. */
export function listDreamSymbols(db: Database, range?: TimeRange): DreamSymbols[] {
  return db
    .select({
      id: dreams.id,
      wakeEmotion: dreams.wakeEmotion,
      tags: dreams.tags,
      symbols:
        sql`(select json_group_array(value ->> 'symbol') from json_each(${interpretations.symbols}))`.mapWith(
          dreams.tags,
        ),
    })
    .from(dreams)
    .leftJoin(interpretations, isCurrentInterpretation(db))
    .where(range && isDreamInRange(range))
    .orderBy(...NEWEST_FIRST)
    .all()
    .map(({ id, wakeEmotion, tags, symbols }) => ({
      id,
      wakeEmotion,
      symbolNames: [...tags, ...symbols],
    }));
}

/** Returns the tags of the newest `dreamCount` dreams, with repeats. */
export function listRecentTags(db: Database, dreamCount: number): string[] {
  return db
    .select({ tags: dreams.tags })
    .from(dreams)
    .orderBy(...NEWEST_FIRST)
    .limit(dreamCount)
    .all()
    .flatMap((row) => row.tags);
}

/** An existing row keeps its `createdAt`. */
export function upsertDream(db: Database, dream: DreamEntry): void {
  db.insert(dreams)
    .values(dream)
    .onConflictDoUpdate({
      target: dreams.id,
      set: { ...dream, id: undefined, createdAt: undefined },
    })
    .run();
}

/** Foreign keys delete the interpretations and clear `dreamId` on the conversations. */
export function deleteDream(db: Database, dreamId: string): void {
  db.delete(dreams).where(eq(dreams.id, dreamId)).run();
}
