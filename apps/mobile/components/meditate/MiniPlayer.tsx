import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, SPACING } from "../../constants/tokens";
import { formatDuration } from "../../domain/dateFormat";
import { isLooping } from "../../domain/meditate/meditation";
import type { Playback } from "../../domain/meditate/playback";
import { usePlayback, usePlaybackControls } from "../../hooks/usePlayback";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FadeIn } from "../ui/FadeIn";
import { IconButton } from "../ui/IconButton";
import { PressableScale } from "../ui/PressableScale";
import { Cover } from "./Cover";

function describePlayback(playback: Playback): string {
  const { phase, sleepTimer, meditation, durationSec, positionSec } = playback;
  if (phase === "loading") return "Downloading";
  if (phase === "failed") return "This didn't play";
  if (phase === "paused") return "Paused";
  if (sleepTimer) return `Stops in ${Math.ceil(sleepTimer.remainingSec / 60)} min`;
  return isLooping(meditation)
    ? "Looping"
    : `${formatDuration(durationSec - positionSec)} left`;
}

export function MiniPlayer(): ReactNode {
  const router = useRouter();
  const playback = usePlayback();
  const controls = usePlaybackControls();
  const showsCover = useHasWidthForDecoration();
  if (!playback || playback.phase === "finished") return null;

  const { meditation, phase } = playback;
  return (
    <FadeIn>
      <Card style={styles.card}>
        <PressableScale
          aria-label={`Open player, ${meditation.title}`}
          onPress={() => router.navigate(`/player/${meditation.id}`)}
          style={styles.summary}
        >
          {showsCover && <Cover meditationId={meditation.id} style={styles.cover} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {meditation.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {describePlayback(playback)}
            </AppText>
          </View>
        </PressableScale>
        {phase === "playing" && (
          <IconButton
            icon="pause"
            label="Pause"
            variant="plain"
            onPress={controls.pause}
          />
        )}
        {phase === "paused" && (
          <IconButton
            icon="play"
            label="Play"
            variant="plain"
            onPress={() => controls.play(meditation)}
          />
        )}
        <IconButton icon="close" label="Stop" variant="plain" onPress={controls.stop} />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    boxShadow: FLOATING_SHADOW,
  },
  summary: { flex: 1, flexDirection: "row", alignItems: "center" },
  cover: { width: 44, height: 44, borderRadius: 14 },
  text: { flex: 1, marginLeft: SPACING.md },
});
