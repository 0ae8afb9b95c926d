import { useIsFocused, useLocalSearchParams, useRouter } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { ConversationView } from "../../components/companion/ConversationView";
import { EmptyState } from "../../components/ui/EmptyState";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { useDependencies } from "../../context/RuntimeContext";
import { NEW_CONVERSATION_ID } from "../../domain/companion/conversation";
import { useConversation } from "../../hooks/useConversations";

export default function ConversationScreen(): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { id, messageId } = useLocalSearchParams<{ id: string; messageId?: string }>();
  const [generatedId] = useState(useDependencies().cryptography.createUuid);
  const isNew = id === NEW_CONVERSATION_ID;
  const conversationId = isNew ? generatedId : id;
  const query = useConversation(conversationId);
  const conversation = query.data;

  // Unlike a navigation, a new parameter keeps the screen mounted and the keyboard open.
  useEffect(() => {
    if (isNew && isFocused && conversation) router.setParams({ id: conversation.id });
  }, [conversation, isFocused, isNew, router]);

  if (query.isError) return <QueryFallbackScreen query={query} />;
  if (conversation === null && !isNew) {
    return (
      <ScrollScreen header={<NavigationBar />}>
        <EmptyState
          artwork="rain"
          title="This conversation isn't here"
          message="It may have been deleted."
          action={{
            label: "Go to Companion",
            onPress: () => router.dismissTo("/companion"),
          }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ConversationView
      key={`${conversationId}/${messageId}`}
      conversationId={conversationId}
      conversation={conversation ?? null}
      highlightedMessageId={messageId}
    />
  );
}
