import type { Perspective } from "@stillmere/shared/api";
import {
  findConversation,
  insertConversation,
  updateConversation,
} from "../../db/conversations";
import { findLastMessage, insertMessage } from "../../db/messages";
import {
  type Conversation,
  type ConversationMessage,
  createConversationTitle,
  getNextMessageTimestamp,
} from "../../domain/companion/conversation";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

type MessageFields = Pick<ConversationMessage, "text" | "status"> &
  Partial<Pick<ConversationMessage, "mood" | "flagged">>;

/** The first message creates the conversation, with this id and perspective. */
export interface MessageTarget {
  conversationId: string;
  perspective: Perspective;
}

/** Runs `write` in a transaction, then refreshes the queries of conversations and messages. */
export function writeMessages<Result>(account: Account, write: () => Result): Result {
  const result = account.db.transaction(write);
  invalidateTables(account, ["conversations", "messages"]);
  return result;
}

export function addConversation(
  account: Account,
  fields: Omit<Conversation, "createdAt" | "updatedAt">,
): void {
  const now = getCurrentTimestamp();
  insertConversation(account.db, { ...fields, createdAt: now, updatedAt: now });
}

export function appendUserMessage(
  account: Account,
  { conversationId: id, perspective }: MessageTarget,
  fields: MessageFields,
): ConversationMessage {
  const title = createConversationTitle(fields.text);
  if (!findConversation(account.db, id)) {
    addConversation(account, { id, title, origin: "free", dreamId: null, perspective });
  } else if (!findLastMessage(account.db, id, "user")) {
    updateConversation(account.db, id, { title, updatedAt: getCurrentTimestamp() });
  }
  return appendMessage(account, id, "user", fields);
}

export function appendAssistantMessage(
  account: Account,
  conversationId: string,
  fields: MessageFields,
): ConversationMessage {
  return appendMessage(account, conversationId, "assistant", fields);
}

function appendMessage(
  { db, runtime }: Account,
  conversationId: string,
  role: ConversationMessage["role"],
  { text, status, mood = null, flagged = false }: MessageFields,
): ConversationMessage {
  const previousTimestamp = findLastMessage(db, conversationId)?.createdAt;
  const message: ConversationMessage = {
    id: runtime.dependencies.cryptography.createUuid(),
    conversationId,
    role,
    text,
    mood,
    status,
    flagged,
    offeredMeditationId: null,
    createdAt: getNextMessageTimestamp(new Date(), previousTimestamp),
    updatedAt: getCurrentTimestamp(),
  };
  insertMessage(db, message);
  updateConversation(db, conversationId, { updatedAt: message.updatedAt });
  return message;
}
