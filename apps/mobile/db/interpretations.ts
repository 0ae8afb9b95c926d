import { and, desc, eq, ne, sql } from "drizzle-orm";
import type { Interpretation } from "../domain/dreams/dream";
import { getCurrentTimestamp } from "../domain/timestamp";
import type { Database } from "./database";
import { dreams, interpretations } from "./schema/dreams";

/** Joins a dream to its newest finished interpretation. A restored export can add a second one. */
export const IS_CURRENT_INTERPRETATION = sql`${interpretations.id} = (
  SELECT id FROM interpretations WHERE dream_id = ${dreams.id} AND status = 'done'
  ORDER BY created_at DESC LIMIT 1)`;

/** Returns the dream's interpretations of every status, newest first. */
export function listInterpretations(db: Database, dreamId: string): Interpretation[] {
  return db
    .select()
    .from(interpretations)
    .where(eq(interpretations.dreamId, dreamId))
    .orderBy(desc(interpretations.createdAt))
    .all();
}

export function deleteUnfinishedInterpretations(db: Database, dreamId: string): void {
  db.delete(interpretations)
    .where(and(eq(interpretations.dreamId, dreamId), ne(interpretations.status, "done")))
    .run();
}

/** Replaces the dream's unfinished interpretations with `interpretation`. A finished one stays. */
export function insertInterpretation(db: Database, interpretation: Interpretation): void {
  db.transaction((transaction) => {
    deleteUnfinishedInterpretations(transaction, interpretation.dreamId);
    transaction.insert(interpretations).values(interpretation).run();
  });
}

/** Makes `interpretation` the dream's only one. */
export function replaceInterpretations(
  db: Database,
  interpretation: Interpretation,
): void {
  db.transaction((transaction) => {
    transaction
      .delete(interpretations)
      .where(eq(interpretations.dreamId, interpretation.dreamId))
      .run();
    transaction.insert(interpretations).values(interpretation).run();
  });
}

/** Marks as failed the pending interpretation of `dreamId`, or of every dream. */
export function failPendingInterpretations(db: Database, dreamId?: string): void {
  const hasDream =
    dreamId === undefined ? undefined : eq(interpretations.dreamId, dreamId);
  db.update(interpretations)
    .set({ status: "failed", updatedAt: getCurrentTimestamp() })
    .where(and(eq(interpretations.status, "pending"), hasDream))
    .run();
}
