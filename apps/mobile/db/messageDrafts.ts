import { eq } from "drizzle-orm";
import type { MessageDraft } from "../domain/companion/conversation";
import type { Database } from "./database";
import { messageDrafts } from "./schema/conversations";

export function findMessageDraft(db: Database, draftId: string): MessageDraft | null {
  return (
    db.select().from(messageDrafts).where(eq(messageDrafts.id, draftId)).get() ?? null
  );
}

export function upsertMessageDraft(db: Database, draft: MessageDraft): void {
  db.insert(messageDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: messageDrafts.id, set: draft })
    .run();
}

export function deleteMessageDraft(db: Database, draftId: string): void {
  db.delete(messageDrafts).where(eq(messageDrafts.id, draftId)).run();
}

export function deleteAllMessageDrafts(db: Database): void {
  db.delete(messageDrafts).run();
}
