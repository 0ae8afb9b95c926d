import { createStore, type StoreApi } from "zustand/vanilla";
import type {
  ConversationMessage,
  MessageContent,
} from "../domain/companion/conversation";

/** Both records are keyed by conversation id, and are more recent than the database. */
export interface ReplyState {
  latestReplies: Partial<Record<string, ConversationMessage>>;
  drafts: Partial<Record<string, MessageContent>>;
  /** The conversation that shows the message limit sheet. */
  limitedConversationId: string | null;
}

export function createReplyStore(): StoreApi<ReplyState> {
  return createStore<ReplyState>(() => ({
    latestReplies: {},
    drafts: {},
    limitedConversationId: null,
  }));
}

export function isReplyStreaming(state: ReplyState, conversationId: string): boolean {
  return state.latestReplies[conversationId]?.status === "streaming";
}

/** Returns `storedMessage`, or its more recent state if it is the conversation's latest reply. */
export function getLiveMessage(
  state: ReplyState,
  storedMessage: ConversationMessage,
): ConversationMessage {
  const reply = state.latestReplies[storedMessage.conversationId];
  return reply?.id === storedMessage.id ? reply : storedMessage;
}

export function setLatestReply(
  store: StoreApi<ReplyState>,
  conversationId: string,
  reply: ConversationMessage | undefined,
): void {
  store.setState((state) => ({
    latestReplies: { ...state.latestReplies, [conversationId]: reply },
  }));
}

export function setDraftContent(
  store: StoreApi<ReplyState>,
  conversationId: string,
  content: MessageContent | undefined,
): void {
  store.setState((state) => ({ drafts: { ...state.drafts, [conversationId]: content } }));
}
