import type { Perspective } from "@stillmere/shared/api";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDependencies } from "../../context/RuntimeContext";
import type { Conversation } from "../../domain/companion/conversation";
import { DEFAULT_PERSPECTIVE } from "../../domain/companion/perspective";
import { useChangePerspective } from "../../hooks/useConversations";
import {
  useMessageHistory,
  useMessageLimitSheet,
  useSendDraft,
} from "../../hooks/useMessages";
import { useReplyAnnouncements } from "../../hooks/useReplies";
import { MessageLimitSheet } from "../paywall/MessageLimitSheet";
import { ConnectionNotice } from "../shell/ConnectionNotice";
import { LoadErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ConversationHeader } from "./ConversationHeader";
import { ConversationIntro } from "./ConversationIntro";
import { type ConversationSheetName, ConversationSheets } from "./ConversationSheets";
import { ConversationSkeleton } from "./ConversationSkeleton";
import { MessageComposer } from "./MessageComposer";
import { MessageList, type MessageListHandle } from "./MessageList";

interface ConversationViewProps {
  conversationId: string;
  /** Null while it loads, and before the first message. */
  conversation: Conversation | null;
  highlightedMessageId?: string;
}

export function ConversationView({
  conversationId,
  conversation,
  highlightedMessageId,
}: ConversationViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { haptics } = useDependencies();
  const listRef = useRef<MessageListHandle>(null);
  const { query, loadOlderMessages } = useMessageHistory(
    conversationId,
    highlightedMessageId,
  );
  const sendDraft = useSendDraft();
  const changePerspective = useChangePerspective();
  const limitSheet = useMessageLimitSheet(conversationId);
  const [openSheet, setOpenSheet] = useState<ConversationSheetName | null>(null);
  const [initialPerspective, setInitialPerspective] = useState(DEFAULT_PERSPECTIVE);
  const perspective = conversation?.perspective ?? initialPerspective;
  useReplyAnnouncements(conversationId);

  function handleSend(): void {
    haptics.playImpact();
    sendDraft.mutate({ conversationId, perspective });
    listRef.current?.scrollToEnd();
  }

  function handleSelectPerspective(selection: Perspective): void {
    if (conversation)
      changePerspective.mutate({ conversationId, perspective: selection });
    else setInitialPerspective(selection);
    setOpenSheet(null);
  }

  function renderMessages(): ReactNode {
    if (query.isError) {
      return (
        <ScrollView contentContainerStyle={styles.errorContent}>
          <LoadErrorState onRetry={() => void query.refetch()} />
        </ScrollView>
      );
    }
    if (query.data?.messages.length === 0) {
      return (
        <ConversationIntro
          conversationId={conversationId}
          perspective={perspective}
          onChoosePerspective={() => setOpenSheet("perspective")}
        />
      );
    }
    if (!query.data || !conversation) return <ConversationSkeleton />;
    return (
      <MessageList
        ref={listRef}
        conversation={conversation}
        messages={query.data.messages}
        highlightedMessageId={highlightedMessageId}
        onStartReached={loadOlderMessages}
      />
    );
  }

  return (
    <Screen>
      <ConversationHeader onOpenMenu={() => setOpenSheet("menu")} />
      {/* The keyboard covers the bottom inset, which the composer has as its margin. */}
      <KeyboardAvoidingView
        testID="keyboard-avoiding-view"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <ConnectionNotice isFullWidth />
        {renderMessages()}
        <MessageComposer conversationId={conversationId} onSend={handleSend} />
      </KeyboardAvoidingView>
      <ConversationSheets
        conversation={conversation}
        perspective={perspective}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        onSelectPerspective={handleSelectPerspective}
      />
      <MessageLimitSheet {...limitSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Where the keyboard leaves too little height, the top is clipped and the input stays visible.
  body: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  errorContent: { flexGrow: 1 },
});
