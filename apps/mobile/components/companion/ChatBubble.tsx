import type { ReactNode } from "react";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook, useIsDarkScheme } from "../../context/PaletteContext";
import {
  type ConversationMessage,
  getPlainText,
} from "../../domain/companion/conversation";
import { AppText } from "../ui/AppText";
import { PressableScale } from "../ui/PressableScale";
import { ReplyMarkdown } from "./ReplyMarkdown";
import { StreamingIndicator } from "./StreamingIndicator";

/** Without a delay, a bubble shows its pressed state at the start of every scroll. */
const PRESS_DELAY_MS = 130;

interface ChatBubbleProps {
  message: ConversationMessage;
  isHighlighted: boolean;
  onOpenMenu: () => void;
}

export function ChatBubble({
  message,
  isHighlighted,
  onOpenMenu,
}: ChatBubbleProps): ReactNode {
  const styles = useStyles();
  const isDarkScheme = useIsDarkScheme();
  const isUser = message.role === "user";
  const isStreaming = message.status === "streaming";
  const handlePress = isStreaming ? undefined : onOpenMenu;

  return (
    <PressableScale
      aria-label={getAccessibleLabel(message)}
      aria-selected={isHighlighted}
      accessibilityHint={isStreaming ? undefined : "Opens message options"}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={handlePress}
      onLongPress={handlePress}
      style={[
        styles.bubble,
        isUser ? styles.userBubble : styles.assistantBubble,
        isUser && isDarkScheme && styles.darkUserBubble,
        isHighlighted && styles.highlight,
      ]}
    >
      {isUser ? (
        <AppText color={isDarkScheme ? "text" : "onPrimary"}>{message.text}</AppText>
      ) : (
        <ReplyMarkdown text={message.text} />
      )}
      {isStreaming && <StreamingIndicator />}
    </PressableScale>
  );
}

/** The label is constant during a stream, because a screen reader repeats a label that changes. */
function getAccessibleLabel(message: ConversationMessage): string {
  if (message.status === "streaming") return "Companion is writing";
  return `${message.role === "user" ? "You" : "Companion"}: ${getPlainText(message)}`;
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: "86%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADIUS.bubble,
  },
  userBubble: {
    alignSelf: "flex-end",
    borderBottomRightRadius: RADIUS.bubbleTail,
    backgroundColor: colors.primary,
  },
  darkUserBubble: { backgroundColor: colors.primarySoft },
  assistantBubble: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: RADIUS.bubbleTail,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlight: { boxShadow: `0 0 0 2px ${colors.background}, 0 0 0 5px ${colors.accent}` },
}));
