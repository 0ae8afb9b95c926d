import { Perspective } from "@stillmere/shared/schemas";
import * as z from "zod";
import { collapseWhitespace, truncateText } from "../text";
import { timestampSchema } from "../timestamp";
import { convertToPlainText } from "./markdown";
import { moodSchema } from "./mood";

const TITLE_MAX_LENGTH = 40;
const PREVIEW_MAX_LENGTH = 120;

/** The route parameter and draft id of a conversation that has no message yet. */
export const NEW_CONVERSATION_ID = "new";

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
  /** The conversation's id, or `NEW_CONVERSATION_ID`. */
  id: z.string(),
  text: z.string(),
  mood: moodSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationMessage = z.infer<typeof messageSchema>;
export type MessageDraft = z.infer<typeof messageDraftSchema>;
export type MessageContent = Pick<MessageDraft, "text" | "mood">;

export interface ConversationPreview extends Conversation {
  lastMessage: ConversationMessage | null;
}

export function createConversationTitle(firstMessageText: string): string {
  return truncateText(collapseWhitespace(firstMessageText), TITLE_MAX_LENGTH).trimEnd();
}

/** Messages are ordered by `createdAt`, so it increases even if the clock was set back. */
export function getNextMessageTimestamp(now: Date, previousTimestamp?: string): string {
  const earliestTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

export function getPlainText({ role, text }: ConversationMessage): string {
  return role === "assistant" ? convertToPlainText(text) : text;
}

/** True for a reply with text, which Continue extends. Any other failed message has Retry. */
export function isContinuable({ role, text }: ConversationMessage): boolean {
  return role === "assistant" && text.trim() !== "";
}

/** Returns the last line of the last message, which is where a reply asks its question. */
export function getPreviewText({ origin, lastMessage }: ConversationPreview): string {
  if (!lastMessage) return "";
  if (lastMessage.status === "failed") return describeFailure(lastMessage);
  if (origin === "dream") return "From a dream";
  const lastLine = getPlainText(lastMessage).trim().split("\n").at(-1) ?? "";
  return truncateText(lastLine, PREVIEW_MAX_LENGTH);
}

export function describeFailure(message: ConversationMessage): string {
  return isContinuable(message) ? "The reply was cut short" : "Not sent";
}
