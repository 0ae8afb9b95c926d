import { findMessage } from "../../db/messages";
import { isContinuable } from "../../domain/companion/conversation";
import { isMessageTooLong } from "../../domain/companion/history";
import { detectCrisis } from "../../domain/crisis/rules";
import { getLiveMessage, isReplyStreaming, setLatestReply } from "../../store/replyStore";
import { reserveQuota } from "../billing/quota";
import { runInBackground } from "../errorReporting";
import { openSupportSheet, showToast } from "../overlays";
import type { Account } from "../runtime";
import {
  moderateBlockedDraft,
  moderateBlockedMessage,
  storeFlaggedDraft,
} from "./crisis";
import { consumeDraft, getDraft } from "./drafts";
import { type Exchange, openExchange } from "./exchange";
import { appendUserMessage, type MessageTarget, writeMessages } from "./messages";
import { streamReply } from "./replyStream";

/** Sends the conversation's draft. The crisis rules run before every other check. */
export async function sendDraft(account: Account, target: MessageTarget): Promise<void> {
  const { runtime } = account;
  const { conversationId } = target;
  const draft = getDraft(account, conversationId);
  const content = { ...draft, text: draft.text.trim() };
  if (content.text === "") return;

  const category = detectCrisis(content.text);
  if (category) {
    // The sheet opens first, so that a failed write cannot prevent it.
    openSupportSheet(runtime);
    storeFlaggedDraft(account, target, content, category);
  } else if (isMessageTooLong(content.text)) {
    showToast(runtime, "That's too long for one message. Try sending it in parts.");
  } else if (isReplyStreaming(account.stores.replies.getState(), conversationId)) {
    showToast(runtime, "You can send this once the reply has finished.");
  } else {
    await runExchange(account, {
      open: () =>
        consumeDraft(account, conversationId, () => {
          appendUserMessage(account, target, { ...content, status: "sending" });
          return openExchange(account, conversationId);
        }),
      onLimit: () =>
        runInBackground(runtime, moderateBlockedDraft(account, target, content)),
      conversationId,
    });
  }
}

/** Retries a failed user message, or continues a partial reply. */
export async function resumeMessage(account: Account, messageId: string): Promise<void> {
  const storedMessage = findMessage(account.db, messageId);
  if (!storedMessage) return;
  const replyState = account.stores.replies.getState();
  const message = getLiveMessage(replyState, storedMessage);
  const { conversationId, role, status } = message;
  if (status === "done" || isReplyStreaming(replyState, conversationId)) return;

  const partialReply = isContinuable(message) ? message : undefined;
  await runExchange(account, {
    open: () =>
      writeMessages(account, () => openExchange(account, conversationId, partialReply)),
    onLimit() {
      if (role === "user")
        runInBackground(account.runtime, moderateBlockedMessage(account, message));
    },
    conversationId,
  });
}

interface ExchangeOptions {
  conversationId: string;
  /** Called only after quota is reserved. */
  open: () => Exchange;
  onLimit: () => void;
}

async function runExchange(
  account: Account,
  { conversationId, open, onLimit }: ExchangeOptions,
): Promise<void> {
  const reservation = reserveQuota(account, "message");
  if (!reservation) {
    account.stores.replies.setState({ limitedConversationId: conversationId });
    onLimit();
    return;
  }
  try {
    const exchange = open();
    setLatestReply(account.stores.replies, conversationId, exchange.reply);
    await streamReply(account, exchange, reservation);
  } finally {
    reservation.release();
  }
}
