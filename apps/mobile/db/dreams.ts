import {
  and,
  between,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  type SQL,
  sql,
} from "drizzle-orm";
import { type TimeRange, toCalendarDate } from "../domain/calendarDate";
import type { DreamEntry, DreamSummary } from "../domain/dreams/dream";
import type { Database } from "./database";
import { IS_CURRENT_INTERPRETATION } from "./interpretations";
import { dreams, interpretations } from "./schema/dreams";

const EXCERPT_LENGTH = 240;

/** The columns of `dreams_date_index`, which order the journal. */
export const DREAM_ORDER_COLUMNS = [dreams.dreamDate, dreams.createdAt, dreams.id];

const NEWEST_FIRST = DREAM_ORDER_COLUMNS.map(desc);

/** Selects the dreams that are older ("<") or newer (">") than the given one. */
export function compareDreamOrder(
  operator: "<" | ">",
  { dreamDate, createdAt, id }: DreamEntry | DreamSummary,
): SQL {
  return sql`${DREAM_ORDER_COLUMNS} ${sql.raw(operator)} ${[dreamDate, createdAt, id]}`;
}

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
  const isAfterCursor = after ? compareDreamOrder("<", after) : undefined;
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
    .leftJoin(interpretations, IS_CURRENT_INTERPRETATION)
    .where(and(isAfterCursor, dreamIds && inArray(dreams.id, dreamIds)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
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
