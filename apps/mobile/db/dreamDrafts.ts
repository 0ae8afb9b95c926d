import { eq } from "drizzle-orm";
import type { DreamDraft } from "../domain/dreams/dream";
import type { Database } from "./database";
import { dreamDrafts } from "./schema/dreams";

export function findDreamDraft(db: Database, draftId: string): DreamDraft | null {
  return db.select().from(dreamDrafts).where(eq(dreamDrafts.id, draftId)).get() ?? null;
}

export function upsertDreamDraft(db: Database, draft: DreamDraft): void {
  db.insert(dreamDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: dreamDrafts.id, set: draft })
    .run();
}

export function deleteDreamDraft(db: Database, draftId: string): void {
  db.delete(dreamDrafts).where(eq(dreamDrafts.id, draftId)).run();
}
