import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import type { ConversationMessage } from "../../domain/companion/conversation";
import { describeMood } from "../../domain/companion/mood";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { useLiveMessage } from "../../hooks/useReplies";
import { MeditationOffer } from "../meditate/MeditationOffer";
import { AppText } from "../ui/AppText";
import { Chip, ChipGroup } from "../ui/Chip";
import { ChatBubble } from "./ChatBubble";
import { FailureNotice } from "./FailureNotice";

interface MessageRowProps {
  storedMessage: ConversationMessage;
  isLastMessage: boolean;
  isHighlighted: boolean;
  onOpenMenu: (message: ConversationMessage) => void;
}

export const MessageRow = memo(function MessageRow({
  storedMessage,
  isLastMessage,
  isHighlighted,
  onOpenMenu,
}: MessageRowProps): ReactNode {
  const message = useLiveMessage(storedMessage);
  const openSupportSheet = useOpenSupportSheet();
  const hasBubble = message.text !== "" || message.status === "streaming";

  return (
    <View style={styles.row}>
      {hasBubble && (
        <ChatBubble
          message={message}
          isHighlighted={isHighlighted}
          onOpenMenu={() => onOpenMenu(message)}
        />
      )}
      {message.mood !== null && (
        <AppText variant="caption" color="textMuted" align="right">
          {describeMood(message.mood)}
        </AppText>
      )}
      {message.status === "failed" && (
        <FailureNotice message={message} isLastMessage={isLastMessage} />
      )}
      {message.flagged && message.role === "assistant" && (
        <ChipGroup>
          <Chip
            label="Get support"
            icon="help-buoy"
            isSelected
            onPress={openSupportSheet}
          />
        </ChipGroup>
      )}
      {message.offeredMeditationId !== null && (
        <MeditationOffer meditationId={message.offeredMeditationId} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
