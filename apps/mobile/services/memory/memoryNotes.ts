import { deleteMemoryNote, upsertMemoryNote } from "../../db/memoryNotes";
import type { MemoryNoteInput } from "../../domain/memory/memoryNote";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

export function saveMemoryNote(
  account: Account,
  { id, text, conversationId }: MemoryNoteInput,
): void {
  const now = getCurrentTimestamp();
  upsertMemoryNote(account.db, {
    id: id ?? account.runtime.dependencies.cryptography.createUuid(),
    text,
    conversationId,
    createdAt: now,
    updatedAt: now,
  });
  invalidateTables(account, ["memoryNotes"]);
}

export function removeMemoryNote(account: Account, noteId: string): void {
  deleteMemoryNote(account.db, noteId);
  invalidateTables(account, ["memoryNotes"]);
}
