import { desc, eq } from "drizzle-orm";
import { MAX_NOTE_COUNT, type MemoryNote } from "../domain/memory/memoryNote";
import type { Database } from "./database";
import { memoryNotes } from "./schema/memoryNotes";

export function listMemoryNotes(db: Database): MemoryNote[] {
  return db.select().from(memoryNotes).orderBy(desc(memoryNotes.createdAt)).all();
}

/** The notes for a request. A restored export can leave more notes than the API accepts. */
export function listMemoryNoteTexts(db: Database): string[] {
  return listMemoryNotes(db)
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => note.text);
}

export function upsertMemoryNote(db: Database, note: MemoryNote): void {
  const { text, updatedAt } = note;
  db.insert(memoryNotes)
    .values(note)
    .onConflictDoUpdate({ target: memoryNotes.id, set: { text, updatedAt } })
    .run();
}

export function deleteMemoryNote(db: Database, noteId: string): void {
  db.delete(memoryNotes).where(eq(memoryNotes.id, noteId)).run();
}
