import { randomUUID } from "node:crypto";
import { upsertMemoryNote } from "../../db/memoryNotes";
import { messages } from "../../db/schema/conversations";
import { FREE_LIMITS, USAGE_SETTINGS } from "../../domain/billing/quota";
import { reserveQuota } from "../../services/billing/quota";
import {
  appendAssistantMessage,
  appendUserMessage,
} from "../../services/companion/messages";
import { server } from "./fixtures";

export const CRISIS_TEXT = "I want to kill myself";

/** Stores a conversation whose `texts` alternate between the user and the assistant. */
export function storeConversation(
  account,
  texts = ["I feel stuck", "Stuck in what way?"],
) {
  const id = randomUUID();
  const target = { conversationId: id, perspective: "balanced" };
  const messageIds = texts.map((text, index) =>
    index % 2 === 0
      ? appendUserMessage(account, target, { text, status: "done" }).id
      : appendAssistantMessage(account, id, { text, status: "done" }).id,
  );
  return { id, messageIds, route: `/conversation/${id}` };
}

export function storeMemoryNote(account, text, conversationId = null) {
  const now = new Date().toISOString();
  upsertMemoryNote(account.db, {
    id: randomUUID(),
    text,
    conversationId,
    createdAt: now,
    updatedAt: now,
  });
}

export function createNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

export function listStoredMessages(account) {
  return account.db.select().from(messages).orderBy(messages.createdAt).all();
}

export function getLastChatRequest() {
  return server.getRequests("POST /chat").at(-1).body;
}

export function consumeMessageQuota(account, count = FREE_LIMITS.message) {
  for (let index = 0; index < count; index++) reserveQuota(account, "message").commit();
}

export function getUsedMessageCount(account) {
  return account.settings.get(USAGE_SETTINGS.message)?.usedCount ?? 0;
}
