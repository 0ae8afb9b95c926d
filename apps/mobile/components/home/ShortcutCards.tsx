import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { NEW_CONVERSATION_ID } from "../../domain/companion/conversation";
import { useLatestConversation } from "../../hooks/useConversations";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Skeleton } from "../ui/Skeleton";

const CARD_HEIGHT = 120;

export function ShortcutCards(): ReactNode {
  const router = useRouter();
  // With large text the columns no longer fit in one row, so they wrap.
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 20, flexShrink: 1, flexBasis: 144 * fontScale }}>
        <ConversationShortcut />
      </View>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 124 * fontScale }}>
        <ShortcutCard
          icon="moon"
          title="Log a dream"
          caption="Before it fades"
          onPress={() => router.navigate("/dream/edit")}
        />
      </View>
    </View>
  );
}

function ConversationShortcut(): ReactNode {
  const router = useRouter();
  const { data: conversation, isPending } = useLatestConversation();
  if (isPending) return <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} />;
  return (
    <ShortcutCard
      icon="chatbubble-ellipses"
      title={conversation ? "Continue conversation" : "Start a conversation"}
      caption={conversation?.title ?? "What's on your mind?"}
      onPress={() =>
        router.navigate(`/conversation/${conversation?.id ?? NEW_CONVERSATION_ID}`)
      }
    />
  );
}

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => void;
}

function ShortcutCard({ icon, title, caption, onPress }: ShortcutCardProps): ReactNode {
  return (
    <PressableCard
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  card: {
    flexGrow: 1,
    minHeight: CARD_HEIGHT,
    justifyContent: "space-between",
    gap: 10,
    padding: 14,
  },
});
