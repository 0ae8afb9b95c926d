import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { ConversationMessage } from "../domain/companion/conversation";
import { subscribeToReplyAnnouncements } from "../services/companion/announcements";
import { getLiveMessage, isReplyStreaming } from "../store/replyStore";

export function useIsReplyStreaming(conversationId: string): boolean {
  return useStore(useAccount().stores.replies, (state) =>
    isReplyStreaming(state, conversationId),
  );
}

export function useLiveMessage(storedMessage: ConversationMessage): ConversationMessage {
  const message = useStore(useAccount().stores.replies, (state) =>
    getLiveMessage(state, storedMessage),
  );
  // The row of an interrupted reply stays "streaming" when the disk is full at launch.
  const isOrphaned = message === storedMessage && message.status === "streaming";
  return isOrphaned ? { ...message, status: "failed" } : message;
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
