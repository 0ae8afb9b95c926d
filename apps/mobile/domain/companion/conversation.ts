import { Perspective } from "@stillmere/shared/schemas";
import * as z from "zod";
import { timestampSchema } from "../timestamp";
import { moodSchema } from "./mood";

export const conversationSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  origin: z.enum(["free", "dream"]),
  dreamId: z.uuid().nullable(),
  perspective: Perspective,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const messageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  mood: moodSchema.nullable(),
  status: z.enum(["sending", "streaming", "done", "failed"]),
  flagged: z.boolean(),
  offeredMeditationId: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const messageDraftSchema = z.object({
  /** The conversation's id, or "new" for a conversation that has no message yet. */
  id: z.string(),
  text: z.string(),
  mood: moodSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationMessage = z.infer<typeof messageSchema>;
export type MessageDraft = z.infer<typeof messageDraftSchema>;
