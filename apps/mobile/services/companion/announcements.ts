import { convertToPlainText } from "../../domain/companion/markdown";
import { isReplyStreaming } from "../../store/replyStore";
import type { Account } from "../runtime";

/** Announces each reply once, when its stream ends. Returns the unsubscribe function. */
export function subscribeToReplyAnnouncements(
  account: Account,
  conversationId: string,
): () => void {
  const { announce } = account.runtime.dependencies.accessibility;
  return account.stores.replies.subscribe((state, previousState) => {
    const reply = state.latestReplies[conversationId];
    if (!reply?.text || !isReplyStreaming(previousState, conversationId)) return;
    if (account.stores.passcode.getState().isLocked) return;

    if (reply.status === "done") announce(convertToPlainText(reply.text));
    if (reply.status === "failed") announce("The reply was cut short");
  });
}
