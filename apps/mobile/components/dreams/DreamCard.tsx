import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EMOTION_COLORS } from "../../constants/palettes";
import { SPACING } from "../../constants/tokens";
import { type DreamSummary, WAKE_EMOTION_LABELS } from "../../domain/dreams/dream";
import { formatDreamDate } from "../../domain/dreams/dreamDate";
import { collapseWhitespace } from "../../domain/text";
import { useLocale } from "../../hooks/useDevice";
import { useHasWidthForDecoration, useScaledWindow } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { PressableCard } from "../ui/Card";
import { ChipGroup } from "../ui/Chip";
import { IconTile } from "../ui/IconTile";
import { EMOTION_ICONS } from "./emotionIcons";

// In a narrower scaled window, or with a longer title, the badges move below the excerpt.
const INLINE_BADGES_MIN_WINDOW_WIDTH = 375;
const INLINE_BADGES_MAX_TITLE_LENGTH = 24;

interface DreamCardProps {
  dream: DreamSummary;
  now: Date;
}

export function DreamCard({ dream, now }: DreamCardProps): ReactNode {
  const router = useRouter();
  const showsIcon = useHasWidthForDecoration();
  const { title, wakeEmotion, isInterpreted, recurring } = dream;
  const hasInlineBadges =
    useScaledWindow().width >= INLINE_BADGES_MIN_WINDOW_WIDTH &&
    title.length <= INLINE_BADGES_MAX_TITLE_LENGTH;
  const date = formatDreamDate(dream.dreamDate, now, useLocale());
  const emotion = WAKE_EMOTION_LABELS[wakeEmotion];
  const labelParts = [
    title,
    date,
    emotion,
    isInterpreted && "Interpreted",
    recurring && "Recurring",
  ];
  const badges = (isInterpreted || recurring) && (
    <ChipGroup style={hasInlineBadges && styles.badgeColumn}>
      {isInterpreted && <Badge label="Interpreted" icon="sparkles" />}
      {recurring && <Badge label="Recurring" icon="repeat" tone="accent" />}
    </ChipGroup>
  );

  return (
    <PressableCard
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/dream/${dream.id}`)}
      style={styles.card}
    >
      <View style={styles.header}>
        {showsIcon && (
          <IconTile
            icon={EMOTION_ICONS[wakeEmotion]}
            tint={EMOTION_COLORS[wakeEmotion]}
          />
        )}
        <View style={styles.headerText}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {date} · {emotion}
          </AppText>
        </View>
        {hasInlineBadges && badges}
      </View>
      <AppText color="textMuted" numberOfLines={2}>
        {collapseWhitespace(dream.excerpt)}
      </AppText>
      {!hasInlineBadges && badges}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headerText: { flex: 1 },
  badgeColumn: {
    flexDirection: "column",
    flexWrap: "nowrap",
    alignItems: "flex-end",
    gap: SPACING.xs,
  },
});
