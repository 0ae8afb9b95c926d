import { describeFailure, getPlainText } from "../../domain/companion/conversation";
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
    if (!reply || !isReplyStreaming(previousState, conversationId)) return;
    // A flagged reply opens the Support sheet, which an announcement would interrupt.
    if (reply.flagged || account.stores.passcode.getState().isLocked) return;

    if (reply.status === "done") announce(getPlainText(reply));
    if (reply.status === "failed") announce(describeFailure(reply));
  });
}
