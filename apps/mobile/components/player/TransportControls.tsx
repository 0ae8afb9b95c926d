import type { Meditation } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import { isTrackLoaded } from "../../domain/meditate/playback";
import { usePlaybackControls, usePlaybackPhase } from "../../hooks/usePlayback";
import { Icon } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";
import { PulseRing } from "../ui/PulseRing";
import { SkipButton } from "./SkipButton";

interface TransportControlsProps {
  meditation: Meditation;
}

export function TransportControls({ meditation }: TransportControlsProps): ReactNode {
  const controls = usePlaybackControls();
  const phase = usePlaybackPhase(meditation.id);
  const isPlaying = phase === "playing";
  return (
    <View style={styles.row}>
      <SkipButton direction="back" isDisabled={!isTrackLoaded(phase)} />
      <PulseRing color={ARTWORK_COLORS.moonlight} isActive={isPlaying}>
        <PressableScale
          aria-label={isPlaying ? "Pause" : "Play"}
          disabled={phase === "loading"}
          onPress={() => (isPlaying ? controls.pause() : controls.play(meditation))}
          style={[styles.playButton, !isPlaying && styles.playIcon]}
        >
          <Icon
            name={isPlaying ? "pause" : "play"}
            color={ARTWORK_COLORS.night}
            size={32}
          />
        </PressableScale>
      </PulseRing>
      <SkipButton direction="forward" isDisabled={!isTrackLoaded(phase)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxxl,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
  playButton: {
    width: 78,
    height: 78,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: ARTWORK_COLORS.moonlight,
  },
  // Centres the triangle optically.
  playIcon: { paddingLeft: SPACING.xs },
});
