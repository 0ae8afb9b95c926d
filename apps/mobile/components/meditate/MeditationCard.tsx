import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import {
  type Availability,
  CATEGORY_LABELS,
  formatLength,
} from "../../domain/meditate/meditation";
import { useAvailability } from "../../hooks/useCatalogue";
import { useIsDownloaded } from "../../hooks/useDownloads";
import { useOpenMeditation, usePlaybackPhase } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";
import { Cover } from "./Cover";

interface MeditationCardProps {
  meditation: Meditation;
  isFavorite: boolean;
  isFullWidth: boolean;
}

interface CoverBadge {
  icon: IconName;
  label: string;
  isVisible: boolean;
}

function listDetails(
  meditation: Meditation,
  availability: Availability,
  isDownloaded: boolean,
): string[] {
  if (availability === "offline") return ["Connect to play"];
  return [
    formatLength(meditation),
    isDownloaded ? "Downloaded" : CATEGORY_LABELS[meditation.category],
  ];
}

export function MeditationCard({
  meditation,
  isFavorite,
  isFullWidth,
}: MeditationCardProps): ReactNode {
  const availability = useAvailability(meditation);
  const isDownloaded = useIsDownloaded(meditation.id);
  const phase = usePlaybackPhase(meditation.id);
  const openMeditation = useOpenMeditation(meditation);

  const details = listDetails(meditation, availability, isDownloaded);
  const badges: CoverBadge[] = [
    { icon: "volume-medium", label: "Playing", isVisible: phase === "playing" },
    { icon: "heart", label: "Favourite", isVisible: isFavorite },
    { icon: "lock-closed", label: "Locked", isVisible: availability === "locked" },
  ];
  const visibleBadges = badges.filter(({ isVisible }) => isVisible);
  const badgeLabels = visibleBadges.map(({ label }) => label);

  return (
    <PressableScale
      aria-label={[meditation.title, ...details, ...badgeLabels].join(", ")}
      onPress={openMeditation}
    >
      <Cover
        meditationId={meditation.id}
        style={[
          styles.cover,
          isFullWidth && styles.fullWidthCover,
          availability === "offline" && styles.dimmed,
        ]}
      >
        <View style={styles.badges}>
          {visibleBadges.map(({ icon }) => (
            <View key={icon} style={styles.badge}>
              <Icon name={icon} color={ARTWORK_COLORS.lightText} size={14} />
            </View>
          ))}
        </View>
      </Cover>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{meditation.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {details.join(" · ")}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 9 / 8, borderRadius: RADIUS.card },
  fullWidthCover: { aspectRatio: 5 / 2 },
  dimmed: { opacity: 0.45 },
  badges: { position: "absolute", top: 10, right: 10, flexDirection: "row", gap: 6 },
  badge: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: ARTWORK_COLORS.scrim,
  },
  text: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
