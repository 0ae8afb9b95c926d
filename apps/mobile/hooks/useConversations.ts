import type { UseQueryResult } from "@tanstack/react-query";
import {
  findConversation,
  findLatestConversation,
  listConversationPreviews,
} from "../db/conversations";
import type { Conversation, ConversationPreview } from "../domain/companion/conversation";
import type { DreamTopic } from "../domain/companion/dreamOpening";
import {
  changePerspective,
  removeAllConversations,
  removeConversation,
  startDreamConversation,
} from "../services/companion/conversations";
import type { MessageTarget } from "../services/companion/messages";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import {
  type PagedRows,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from "./useDatabaseQuery";

export function useConversationPreviews(): PagedRows<ConversationPreview> {
  return usePagedDatabaseQuery<ConversationPreview>({
    queryKey: ["conversations", "previews"],
    tables: ["conversations", "messages"],
    readPage: listConversationPreviews,
  });
}

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation | null> {
  return useDatabaseQuery({
    queryKey: ["conversations", "details", conversationId],
    tables: ["conversations"],
    read: (db) => findConversation(db, conversationId),
  });
}

export function useLatestConversation(): UseQueryResult<Conversation | null> {
  return useDatabaseQuery({
    queryKey: ["conversations", "latest"],
    tables: ["conversations"],
    read: findLatestConversation,
  });
}

export function useStartDreamConversation(): Mutation<DreamTopic, string> {
  return useAccountMutation(startDreamConversation);
}

export function useChangePerspective(): Mutation<MessageTarget> {
  return useAccountMutation(changePerspective);
}

export function useRemoveConversation(): Mutation<string> {
  return useAccountMutation(removeConversation);
}

export function useRemoveAllConversations(): Mutation {
  return useAccountMutation(removeAllConversations);
}
