import type { ReportReason } from "@stillmere/shared/api";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import {
  findLastMessage,
  findMessage,
  type MessageWindow,
  readMessageWindow,
} from "../db/messages";
import { getCurrentTimestamp } from "../domain/timestamp";
import type { MessageTarget } from "../services/companion/messages";
import { resumeMessage, sendDraft } from "../services/companion/sending";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useDatabaseQuery } from "./useDatabaseQuery";

interface MessageHistory {
  query: UseQueryResult<MessageWindow>;
  loadOlderMessages: () => void;
}

/** Loads the latest page, or as far back as `initialMessageId`, and older pages on demand. */
export function useMessageHistory(
  conversationId: string,
  initialMessageId?: string,
): MessageHistory {
  const { db } = useAccount();
  // The first page is fixed, so a new message never removes a row and shifts the list.
  const [until, setUntil] = useState(() => {
    const message =
      findMessage(db, initialMessageId ?? "") ?? findLastMessage(db, conversationId);
    return message?.createdAt ?? getCurrentTimestamp();
  });
  const query = useDatabaseQuery({
    queryKey: ["messages", conversationId, until],
    tables: ["messages"],
    read: () => readMessageWindow(db, conversationId, until),
    placeholderData: keepPreviousData,
    // Each window contains the previous one, and a stale one would open at the wrong position.
    gcTime: 0,
  });

  function loadOlderMessages(): void {
    const oldestMessage = query.data?.messages[0];
    if (oldestMessage && query.data?.hasOlderMessages) setUntil(oldestMessage.createdAt);
  }

  return { query, loadOlderMessages };
}

export function useSendDraft(): Mutation<MessageTarget> {
  return useAccountMutation(sendDraft);
}

export function useResumeMessage(): Mutation<string> {
  return useAccountMutation(resumeMessage);
}

export function useReportReply(): Mutation<ReportReason> {
  return useAccountMutation(
    ({ api }, reasonCode: ReportReason) => api.reportReply({ reasonCode }),
    { showsErrorInline: true },
  );
}

export function useMessageLimitSheet(conversationId: string): {
  isOpen: boolean;
  onClose: () => void;
} {
  const store = useAccount().stores.replies;
  // The stack can hold a conversation twice, below and above its dream.
  const isFocused = useIsFocused();
  const isOpen = useStore(
    store,
    (state) => isFocused && state.limitedConversationId === conversationId,
  );
  return { isOpen, onClose: () => store.setState({ limitedConversationId: null }) };
}
