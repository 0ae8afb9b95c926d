import {
  deleteAllConversations,
  deleteConversation,
  findLatestConversation,
  updateConversation,
} from "../../db/conversations";
import { deleteAllMessageDrafts, deleteMessageDraft } from "../../db/messageDrafts";
import { findLastMessage } from "../../db/messages";
import type { TableName } from "../../db/tables";
import { createDreamOpening, type DreamTopic } from "../../domain/companion/dreamOpening";
import { DEFAULT_PERSPECTIVE } from "../../domain/companion/perspective";
import { setDraftContent, setLatestReply } from "../../store/replyStore";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";
import {
  addConversation,
  appendAssistantMessage,
  type MessageTarget,
  writeMessages,
} from "./messages";

const CASCADED_TABLES: TableName[] = [
  "conversations",
  "messages",
  "messageDrafts",
  "memoryNotes",
];

/** Creates a conversation about a dream, or reuses an unanswered one, and returns its id. */
export function startDreamConversation(account: Account, topic: DreamTopic): string {
  const text = createDreamOpening(topic);
  const previous = findLatestConversation(account.db, { dreamId: topic.dreamId });
  if (previous && findLastMessage(account.db, previous.id)?.text === text) {
    return previous.id;
  }

  const id = account.runtime.dependencies.cryptography.createUuid();
  writeMessages(account, () => {
    addConversation(account, {
      id,
      title: topic.dreamTitle,
      origin: "dream",
      dreamId: topic.dreamId,
      perspective: DEFAULT_PERSPECTIVE,
    });
    appendAssistantMessage(account, id, { text, status: "done" });
  });
  return id;
}

/** Keeps `updatedAt`, which the list shows as the time of the last message. */
export function changePerspective(
  account: Account,
  { conversationId, perspective }: MessageTarget,
): void {
  updateConversation(account.db, conversationId, { perspective });
  invalidateTables(account, ["conversations"]);
}

export function removeConversation(account: Account, conversationId: string): void {
  const { searchIndex } = account.runtime.dependencies;
  account.db.transaction((transaction) => {
    deleteConversation(transaction, searchIndex, conversationId);
    deleteMessageDraft(transaction, conversationId);
  });
  setLatestReply(account.stores.replies, conversationId, undefined);
  setDraftContent(account.stores.replies, conversationId, undefined);
  invalidateTables(account, CASCADED_TABLES);
}

export function removeAllConversations(account: Account): void {
  const { searchIndex } = account.runtime.dependencies;
  account.db.transaction((transaction) => {
    deleteAllConversations(transaction, searchIndex);
    deleteAllMessageDrafts(transaction);
  });
  account.stores.replies.setState({ latestReplies: {}, drafts: {} });
  invalidateTables(account, CASCADED_TABLES);
}
