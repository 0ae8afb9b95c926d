import { asc, desc, eq, type SQL, sql } from "drizzle-orm";
import type { TimeRange } from "../domain/calendarDate";
import type { DreamEntry } from "../domain/dreams/dream";
import type { DreamSymbols } from "../domain/patterns/symbols";
import type { Database } from "./database";
import { compareDreamOrder, DREAM_ORDER_COLUMNS, isDreamInRange } from "./dreams";
import { IS_CURRENT_INTERPRETATION } from "./interpretations";
import { dreams, interpretations } from "./schema/dreams";

const NO_LIMIT = -1;

const INTERPRETED_SYMBOL_NAMES =
  sql`(select json_group_array(value ->> 'symbol') from json_each(${interpretations.symbols}))`.mapWith(
    dreams.tags,
  );

function selectDreamSymbols(
  db: Database,
  condition: SQL | undefined,
  direction = desc,
  limit = NO_LIMIT,
): DreamSymbols[] {
  return db
    .select({
      id: dreams.id,
      wakeEmotion: dreams.wakeEmotion,
      tags: dreams.tags,
      symbols: INTERPRETED_SYMBOL_NAMES,
    })
    .from(dreams)
    .leftJoin(interpretations, IS_CURRENT_INTERPRETATION)
    .where(condition)
    .orderBy(...DREAM_ORDER_COLUMNS.map(direction))
    .limit(limit)
    .all()
    .map(({ tags, symbols, ...dream }) => ({
      ...dream,
      symbolNames: [...tags, ...symbols],
    }));
}

export function findDreamSymbols(db: Database, dreamId: string): DreamSymbols | null {
  return selectDreamSymbols(db, eq(dreams.id, dreamId))[0] ?? null;
}

/** Returns, newest first, the symbols of all dreams or of those in `range`. */
export function listDreamSymbols(db: Database, range?: TimeRange): DreamSymbols[] {
  return selectDreamSymbols(db, range && isDreamInRange(range));
}

/** Returns, newest first, the symbols of up to `limit` dreams on each side of `dream`. */
export function listAdjacentDreamSymbols(
  db: Database,
  dream: DreamEntry,
  limit: number,
): DreamSymbols[] {
  return [
    ...selectDreamSymbols(db, compareDreamOrder(">", dream), asc, limit).reverse(),
    ...selectDreamSymbols(db, compareDreamOrder("<", dream), desc, limit),
  ];
}
