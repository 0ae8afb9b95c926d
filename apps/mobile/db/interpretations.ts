import type { DreamInterpretation } from "@stillmere/shared/api";
import { and, desc, eq, ne, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Interpretation } from "../domain/dreams/dream";
import type { Database } from "./database";
import { dreams, interpretations } from "./schema/dreams";

/** Joins a dream to its newest finished interpretation. A restored export can add a second one. */
export function isCurrentInterpretation(db: Database): SQL {
  const candidates = alias(interpretations, "candidates");
  const newestId = db
    .select({ id: candidates.id })
    .from(candidates)
    .where(and(eq(candidates.dreamId, dreams.id), eq(candidates.status, "done")))
    .orderBy(desc(candidates.createdAt))
    .limit(1);
  return eq(interpretations.id, newestId);
}

/** Returns the dream's newest interpretation that has `status`. */
export function findInterpretation(
  db: Database,
  dreamId: string,
  status: Interpretation["status"],
): Interpretation | null {
  const interpretation = db
    .select()
    .from(interpretations)
    .where(and(eq(interpretations.dreamId, dreamId), eq(interpretations.status, status)))
    .orderBy(desc(interpretations.createdAt))
    .get();
  return interpretation ?? null;
}

/** Replaces the dream's unfinished interpretations with `interpretation`. A finished one stays. */
export function insertInterpretation(db: Database, interpretation: Interpretation): void {
  const hasSameDream = eq(interpretations.dreamId, interpretation.dreamId);
  db.transaction((transaction) => {
    transaction
      .delete(interpretations)
      .where(and(hasSameDream, ne(interpretations.status, "done")))
      .run();
    transaction.insert(interpretations).values(interpretation).run();
  });
}

/** Stores `result` in the pending row `id`, and deletes the dream's other interpretations. */
export function completeInterpretation(
  db: Database,
  { id, dreamId }: Interpretation,
  result: DreamInterpretation,
  updatedAt: string,
): void {
  db.transaction((transaction) => {
    transaction
      .delete(interpretations)
      .where(and(eq(interpretations.dreamId, dreamId), ne(interpretations.id, id)))
      .run();
    transaction
      .update(interpretations)
      .set({ ...result, status: "done", updatedAt })
      .where(eq(interpretations.id, id))
      .run();
  });
}

/** Marks as failed the pending interpretation of `dreamId`, or of every dream. */
export function failPendingInterpretations(
  db: Database,
  updatedAt: string,
  dreamId?: string,
): void {
  const hasDream =
    dreamId === undefined ? undefined : eq(interpretations.dreamId, dreamId);
  db.update(interpretations)
    .set({ status: "failed", updatedAt })
    .where(and(eq(interpretations.status, "pending"), hasDream))
    .run();
}

export function deleteInterpretation(db: Database, interpretationId: string): void {
  db.delete(interpretations).where(eq(interpretations.id, interpretationId)).run();
}
