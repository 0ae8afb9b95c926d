import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  CATEGORY_LABELS,
  formatLength,
  isLooping,
} from "../../domain/meditate/meditation";
import { isTrackLoaded } from "../../domain/meditate/playback";
import { usePlaybackPhase } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";
import { Captions } from "./Captions";
import { PlayerHeader } from "./PlayerHeader";
import { PlayerLayout } from "./PlayerLayout";
import { PlayerPanel } from "./PlayerPanel";

/** On a shorter window, the description would leave no room for the artwork. */
const MIN_HEIGHT_FOR_DESCRIPTION = 640;

interface PlayerProps {
  meditation: Meditation;
}

export function Player({ meditation }: PlayerProps): ReactNode {
  const phase = usePlaybackPhase(meditation.id);
  const showsDescription = useWindowDimensions().height >= MIN_HEIGHT_FOR_DESCRIPTION;
  const categoryLabel = CATEGORY_LABELS[meditation.category];
  return (
    <PlayerLayout
      meditationId={meditation.id}
      header={<PlayerHeader meditation={meditation} />}
      overlay={isTrackLoaded(phase) && <Captions isPlaying={phase === "playing"} />}
    >
      <View style={styles.heading}>
        <AppText variant="overline" color="textMuted" align="center">
          {isLooping(meditation)
            ? categoryLabel
            : `${categoryLabel} · ${formatLength(meditation)}`}
        </AppText>
        <AppText role="heading" variant="title" align="center">
          {meditation.title}
        </AppText>
        {showsDescription && (
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.description}
          >
            {meditation.description}
          </AppText>
        )}
      </View>
      <PlayerPanel meditation={meditation} />
    </PlayerLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.xs },
  description: { maxWidth: 300 },
});
