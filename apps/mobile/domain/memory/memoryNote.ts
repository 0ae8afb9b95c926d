import {
  chatRequestMemoryNotesItemMax,
  chatRequestMemoryNotesMax,
} from "@stillmere/shared/schemas";
import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const MAX_NOTE_COUNT = chatRequestMemoryNotesMax;
export const NOTE_MAX_LENGTH = chatRequestMemoryNotesItemMax;

export const noteFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, "Write something to remember")
    .max(NOTE_MAX_LENGTH, `At most ${NOTE_MAX_LENGTH} characters`),
});

export const memoryNoteSchema = noteFormSchema.extend({
  id: z.uuid(),
  /** The conversation that the note came from. Deleting it deletes the note. */
  conversationId: z.uuid().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MemoryNote = z.infer<typeof memoryNoteSchema>;

/** What the editor holds. A new note has no `id`. */
export type MemoryNoteInput = Pick<MemoryNote, "text" | "conversationId"> & {
  id?: string;
};
