import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import type {
  Conversation,
  ConversationMessage,
} from "../../domain/companion/conversation";
import { useAutoScroll } from "../../hooks/useAutoScroll";
import { FadeIn } from "../ui/FadeIn";
import { IconButton } from "../ui/IconButton";
import { MessageMenu } from "./MessageMenu";
import { MessageRow } from "./MessageRow";
import { TimelineMarkers } from "./TimelineMarkers";

const HIGHLIGHT_SCROLL_PARAMS = { viewOffset: -64 };
// The scroll view clamps the offset, so a last message taller than the list opens at its end.
const END_SCROLL_PARAMS = { viewOffset: 100_000 };

export interface MessageListHandle {
  scrollToEnd(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  conversation: Conversation;
  messages: ConversationMessage[];
  /** The list opens at this message. Without it, the list opens at its end. */
  highlightedMessageId?: string;
  onStartReached: () => void;
}

export function MessageList({
  ref,
  conversation,
  messages,
  highlightedMessageId,
  onStartReached,
}: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<ConversationMessage>>(null);
  const lastIndex = messages.length - 1;
  const highlightedIndex = messages.findIndex(({ id }) => id === highlightedMessageId);
  const hasHighlight = highlightedIndex !== -1;
  const [initialIndex] = useState(hasHighlight ? highlightedIndex : lastIndex);
  const autoScroll = useAutoScroll(listRef, hasHighlight);
  const [menuMessage, setMenuMessage] = useState<ConversationMessage | null>(null);

  useImperativeHandle(ref, () => ({ scrollToEnd: autoScroll.resume }));

  return (
    <View style={styles.container}>
      <FlashList
        {...autoScroll.listProps}
        ref={listRef}
        testID="message-list"
        data={messages}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.role}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <TimelineMarkers
              timestamp={item.createdAt}
              previousTimestamp={messages[index - 1]?.createdAt}
              conversationTimestamp={conversation.createdAt}
            />
            <MessageRow
              storedMessage={item}
              isLastMessage={index === lastIndex}
              isHighlighted={index === highlightedIndex}
              onOpenMenu={setMenuMessage}
            />
          </View>
        )}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={
          hasHighlight ? HIGHLIGHT_SCROLL_PARAMS : END_SCROLL_PARAMS
        }
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {autoScroll.isPaused && (
        <FadeIn style={styles.endButton}>
          <IconButton
            icon="arrow-down"
            label="Go to the latest message"
            onPress={autoScroll.resume}
          />
        </FadeIn>
      )}
      {menuMessage && (
        <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: SPACING.md },
  item: { paddingHorizontal: SCREEN_PADDING },
  endButton: {
    position: "absolute",
    alignSelf: "center",
    bottom: SPACING.md,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
