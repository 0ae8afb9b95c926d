import { chatRequestMessagesMax } from "@stillmere/shared/schemas";
import { findLastMessage, listRecentMessages, updateMessages } from "../../db/messages";
import type {
  ConversationMessage,
  MessageContent,
} from "../../domain/companion/conversation";
import {
  createRequestHistory,
  type HistoryMessage,
} from "../../domain/companion/history";
import { type CrisisCategory, getReplyTemplate } from "../../domain/crisis/rules";
import { openSupportSheet } from "../overlays";
import type { Account } from "../runtime";
import { consumeDraft, getDraft } from "./drafts";
import {
  appendAssistantMessage,
  appendUserMessage,
  type MessageTarget,
  writeMessages,
} from "./messages";

const FLAGGED_FIELDS = { status: "done", flagged: true } as const;

/** Stores `content` with the template reply. Clears the draft if it still equals `content`. */
export function storeFlaggedDraft(
  account: Account,
  target: MessageTarget,
  content: MessageContent,
  category: CrisisCategory,
): void {
  const { conversationId } = target;
  function appendMessages(): void {
    appendUserMessage(account, target, { ...content, ...FLAGGED_FIELDS });
    appendTemplateReply(account, conversationId, category);
  }

  const isDraftUnchanged = getDraft(account, conversationId).text.trim() === content.text;
  if (isDraftUnchanged) consumeDraft(account, conversationId, appendMessages);
  else writeMessages(account, appendMessages);
}

/** Sends a draft that the daily limit blocked to the server's moderation. */
export async function moderateBlockedDraft(
  account: Account,
  target: MessageTarget,
  content: MessageContent,
): Promise<void> {
  await moderateConversation(
    account,
    target.conversationId,
    [{ role: "user", ...content }],
    (category) => {
      const isDraftDeleted = getDraft(account, target.conversationId).text === "";
      if (!isDraftDeleted) storeFlaggedDraft(account, target, content, category);
    },
  );
}

/** Moderates `message`, the conversation's last, when the daily limit blocked its Retry. */
export async function moderateBlockedMessage(
  account: Account,
  message: ConversationMessage,
): Promise<void> {
  await moderateConversation(account, message.conversationId, [], (category) =>
    writeMessages(account, () => {
      updateMessages(account.db, [message.id], FLAGGED_FIELDS);
      appendTemplateReply(account, message.conversationId, category);
    }),
  );
}

async function moderateConversation(
  account: Account,
  conversationId: string,
  unsavedMessages: HistoryMessage[],
  storeFlag: (category: CrisisCategory) => void,
): Promise<void> {
  const history = listRecentMessages(account.db, conversationId, {
    limit: chatRequestMessagesMax,
  });
  const messages = createRequestHistory([...history, ...unsavedMessages]);
  const { category } = await account.api.moderateChat({ messages });
  if (category === "none") return;

  account.stores.replies.setState({ limitedConversationId: null });
  openSupportSheet(account.runtime);
  // During the request, the message may have been sent again or the conversation deleted.
  const isUnchanged =
    findLastMessage(account.db, conversationId)?.id === history.at(-1)?.id;
  if (isUnchanged) storeFlag(category);
}

function appendTemplateReply(
  account: Account,
  conversationId: string,
  category: CrisisCategory,
): void {
  const text = getReplyTemplate(category);
  appendAssistantMessage(account, conversationId, { text, ...FLAGGED_FIELDS });
}
