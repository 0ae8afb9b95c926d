import { chatRequestMemoryNotesItemMax } from "@stillmere/shared/schemas";
import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const memoryNoteSchema = z.object({
  id: z.uuid(),
  text: z.string().min(1).max(chatRequestMemoryNotesItemMax),
  conversationId: z.uuid().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MemoryNote = z.infer<typeof memoryNoteSchema>;
