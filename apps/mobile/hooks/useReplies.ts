import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { ConversationMessage } from "../domain/companion/conversation";
import { subscribeToReplyAnnouncements } from "../services/companion/announcements";
import { isReplyStreaming } from "../store/replyStore";

export function useIsReplyStreaming(conversationId: string): boolean {
  return useStore(useAccount().stores.replies, (state) =>
    isReplyStreaming(state, conversationId),
  );
}

/** Returns `storedMessage`, or its more recent state if it is the conversation's latest reply. */
export function useLiveMessage(storedMessage: ConversationMessage): ConversationMessage {
  return useStore(useAccount().stores.replies, ({ latestReplies }) => {
    const reply = latestReplies[storedMessage.conversationId];
    return reply?.id === storedMessage.id ? reply : storedMessage;
  });
}

export function useReplyAnnouncements(conversationId: string): void {
  const account = useAccount();
  useFocusEffect(
    useCallback(
      () => subscribeToReplyAnnouncements(account, conversationId),
      [account, conversationId],
    ),
  );
}
