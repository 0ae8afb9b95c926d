import { findConversation } from "../../db/conversations";
import {
  deleteMessageDraft,
  findMessageDraft,
  upsertMessageDraft,
} from "../../db/messageDrafts";
import {
  type MessageContent,
  NEW_CONVERSATION_ID,
} from "../../domain/companion/conversation";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { setDraftContent } from "../../store/replyStore";
import type { Account } from "../runtime";
import { writeMessages } from "./messages";

const EMPTY_DRAFT: MessageContent = { text: "", mood: null };

/** Conversations that do not exist yet share one stored draft. */
function getDraftId(account: Account, conversationId: string): string {
  return findConversation(account.db, conversationId)?.id ?? NEW_CONVERSATION_ID;
}

export function getDraft(account: Account, conversationId: string): MessageContent {
  const { text, mood } =
    account.stores.replies.getState().drafts[conversationId] ??
    findMessageDraft(account.db, getDraftId(account, conversationId)) ??
    EMPTY_DRAFT;
  return { text, mood };
}

/** Changes the draft in memory. `saveDraft` persists it. */
export function editDraft(
  account: Account,
  conversationId: string,
  changes: Partial<MessageContent>,
): void {
  const draft = { ...getDraft(account, conversationId), ...changes };
  setDraftContent(account.stores.replies, conversationId, draft);
}

export function saveDraft(account: Account, conversationId: string): void {
  const draft = account.stores.replies.getState().drafts[conversationId];
  if (!draft) return;
  const id = getDraftId(account, conversationId);
  if (isSameContent(draft, findMessageDraft(account.db, id) ?? EMPTY_DRAFT)) return;
  if (isSameContent(draft, EMPTY_DRAFT)) deleteMessageDraft(account.db, id);
  else upsertMessageDraft(account.db, { ...draft, id, updatedAt: getCurrentTimestamp() });
}

/** Runs `write` and removes the draft in one transaction, so a failure keeps the draft. */
export function consumeDraft<Result>(
  account: Account,
  conversationId: string,
  write: () => Result,
): Result {
  const result = writeMessages(account, () => {
    deleteMessageDraft(account.db, getDraftId(account, conversationId));
    return write();
  });
  setDraftContent(account.stores.replies, conversationId, EMPTY_DRAFT);
  return result;
}

function isSameContent(first: MessageContent, second: MessageContent): boolean {
  return first.text === second.text && first.mood === second.mood;
}
