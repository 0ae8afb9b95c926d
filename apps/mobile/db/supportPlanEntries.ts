import { eq } from "drizzle-orm";
import type { SupportPlanEntry } from "../domain/support/supportPlan";
import type { Database } from "./database";
import { supportPlanEntries } from "./schema/supportPlanEntries";

export function listPlanEntries(db: Database): SupportPlanEntry[] {
  return db.select().from(supportPlanEntries).orderBy(supportPlanEntries.createdAt).all();
}

/** An existing row keeps its `kind` and `createdAt`. */
export function upsertPlanEntry(db: Database, entry: SupportPlanEntry): void {
  const { text, phoneNumber, updatedAt } = entry;
  db.insert(supportPlanEntries)
    .values(entry)
    .onConflictDoUpdate({
      target: supportPlanEntries.id,
      set: { text, phoneNumber, updatedAt },
    })
    .run();
}

export function deletePlanEntry(db: Database, entryId: string): void {
  db.delete(supportPlanEntries).where(eq(supportPlanEntries.id, entryId)).run();
}
