import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  type ConversationMessage,
  describeFailure,
  isContinuable,
} from "../../domain/companion/conversation";
import { useResumeMessage } from "../../hooks/useMessages";
import { useIsReplyStreaming } from "../../hooks/useReplies";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/Chip";

interface FailureNoticeProps {
  message: ConversationMessage;
  isLastMessage: boolean;
}

export function FailureNotice({ message, isLastMessage }: FailureNoticeProps): ReactNode {
  const resumeMessage = useResumeMessage();
  const isStreaming = useIsReplyStreaming(message.conversationId);
  const handleResume = (): void => resumeMessage.mutate(message.id);
  const description = describeFailure(message);

  if (isContinuable(message)) {
    return (
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
        {!isStreaming && (
          <Chip label="Continue" icon="play-forward" isSelected onPress={handleResume} />
        )}
      </View>
    );
  }
  // One Retry delivers the earlier unsent messages too, because they are part of the history.
  return (
    <View style={[styles.row, styles.trailing]}>
      <AppText variant="caption" color="danger">
        {description}
      </AppText>
      {isLastMessage && !isStreaming && (
        <Chip label="Retry" icon="refresh" isSelected onPress={handleResume} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  trailing: { justifyContent: "flex-end" },
});
