import { failMessagesInFlight, findMessage, updateMessages } from "../../db/messages";
import { setDraftContent, setLatestReply } from "../../store/replyStore";
import type { Account } from "../runtime";

/** Completes the rows of an exchange whose last write failed, from the reply in the store. */
export function recoverUnsavedReply(
  { db, stores }: Account,
  conversationId: string,
): void {
  const reply = stores.replies.getState().latestReplies[conversationId];
  if (reply?.text.trim() && findMessage(db, reply.id)?.status === "streaming") {
    updateMessages(db, [reply.id], reply);
  }
  failMessagesInFlight(db, conversationId);
}

/** Removes the saved replies and the empty drafts, which would hide rows that a restore writes. */
export function pruneReplyStore({ db, stores }: Account): void {
  const { latestReplies, drafts } = stores.replies.getState();
  for (const [conversationId, reply] of Object.entries(latestReplies)) {
    const isSaved = reply && findMessage(db, reply.id)?.status !== "streaming";
    if (isSaved) setLatestReply(stores.replies, conversationId, undefined);
  }
  for (const [conversationId, draft] of Object.entries(drafts)) {
    if (draft?.text === "") setDraftContent(stores.replies, conversationId, undefined);
  }
}
