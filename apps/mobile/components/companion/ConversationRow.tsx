import { useRouter } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { SPACING } from "../../constants/tokens";
import {
  type ConversationPreview,
  getPreviewText,
} from "../../domain/companion/conversation";
import { formatLastMessageTime } from "../../domain/companion/timeline";
import { useLocale } from "../../hooks/useDevice";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { SwipeDeleteAction } from "./SwipeDeleteAction";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

interface ConversationRowProps {
  conversation: ConversationPreview;
  now: Date;
  onDelete: () => void;
}

export function ConversationRow({
  conversation,
  now,
  onDelete,
}: ConversationRowProps): ReactNode {
  const router = useRouter();
  const isWide = useHasWidthForDecoration();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { id, title, origin, updatedAt } = conversation;
  const previewText = getPreviewText(conversation);
  const time = formatLastMessageTime(new Date(updatedAt), now, useLocale());

  // FlashList recycles the row for another conversation, which must not inherit an open swipe.
  useEffect(() => swipeableRef.current?.reset(), [id]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={(progress) => (
        <SwipeDeleteAction progress={progress} onPress={handleDelete} />
      )}
    >
      <PressableCard
        aria-label={`${title}, ${time}, ${previewText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={() => router.navigate(`/conversation/${id}`)}
        onLongPress={handleDelete}
        style={isWide && styles.wideCard}
      >
        {isWide && (
          <IconTile icon={origin === "dream" ? "moon" : "chatbubble-ellipses"} />
        )}
        <View style={isWide && styles.wideText}>
          <AppText variant="bodyStrong" numberOfLines={isWide ? 1 : 2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {previewText}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
      </PressableCard>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: "visible" },
  wideCard: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  wideText: { flex: 1 },
});
