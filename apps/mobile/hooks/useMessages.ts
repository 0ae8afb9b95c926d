import type { ReportReason } from "@stillmere/shared/api";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import { type MessageWindow, readMessageWindow } from "../db/messages";
import type { MessageTarget } from "../services/companion/messages";
import { resumeMessage, sendDraft } from "../services/companion/sending";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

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
  const [anchorId, setAnchorId] = useState(initialMessageId);
  const query = useQuery({
    queryKey: ["messages", conversationId, anchorId],
    meta: { tables: ["messages"] },
    queryFn: () => readMessageWindow(db, conversationId, anchorId),
    placeholderData: keepPreviousData,
    // Each window contains the previous one, and a stale one would open at the wrong position.
    gcTime: 0,
  });

  function loadOlderMessages(): void {
    if (query.data?.hasOlderMessages) setAnchorId(query.data.messages[0]?.id);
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
  const isOpen = useStore(
    store,
    (state) => state.limitedConversationId === conversationId,
  );
  return { isOpen, onClose: () => store.setState({ limitedConversationId: null }) };
}
