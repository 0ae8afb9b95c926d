import {
  deleteAllConversations,
  deleteConversation,
  updateConversation,
} from "../../db/conversations";
import { deleteAllMessageDrafts, deleteMessageDraft } from "../../db/messageDrafts";
import type { TableName } from "../../db/tables";
import { createDreamOpening, type DreamTopic } from "../../domain/companion/dreamOpening";
import { DEFAULT_PERSPECTIVE } from "../../domain/companion/perspective";
import { getCurrentTimestamp } from "../../domain/timestamp";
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

/** Creates a conversation about a dream without a request, and returns its id. */
export function startDreamConversation(account: Account, topic: DreamTopic): string {
  const id = account.runtime.dependencies.cryptography.createUuid();
  writeMessages(account, () => {
    addConversation(account, {
      id,
      title: topic.dreamTitle,
      origin: "dream",
      dreamId: topic.dreamId,
      perspective: DEFAULT_PERSPECTIVE,
    });
    appendAssistantMessage(account, id, {
      text: createDreamOpening(topic),
      status: "done",
    });
  });
  return id;
}

export function changePerspective(
  account: Account,
  { conversationId, perspective }: MessageTarget,
): void {
  updateConversation(account.db, conversationId, {
    perspective,
    updatedAt: getCurrentTimestamp(),
  });
  invalidateTables(account, ["conversations"]);
}

export function removeConversation(account: Account, conversationId: string): void {
  account.db.transaction((transaction) => {
    deleteConversation(transaction, conversationId);
    deleteMessageDraft(transaction, conversationId);
  });
  setLatestReply(account.stores.replies, conversationId, undefined);
  setDraftContent(account.stores.replies, conversationId, undefined);
  invalidateTables(account, CASCADED_TABLES);
}

export function removeAllConversations(account: Account): void {
  account.db.transaction((transaction) => {
    deleteAllConversations(transaction);
    deleteAllMessageDrafts(transaction);
  });
  account.stores.replies.setState({ latestReplies: {}, drafts: {} });
  invalidateTables(account, CASCADED_TABLES);
}
