import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { SIZES } from "../../constants/tokens";
import { formatDuration } from "../../domain/dateFormat";
import { SKIP_INTERVAL_SEC } from "../../domain/meditate/playback";
import { usePlaybackControls } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  isLooping: boolean;
  isDisabled: boolean;
}

export function Scrubber({
  positionSec,
  durationSec,
  isLooping,
  isDisabled,
}: ScrubberProps): ReactNode {
  const controls = usePlaybackControls();
  // The slider's `value` is held during a drag, or playback would pull the thumb back.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const shownSec = Math.floor(drag?.currentSec ?? positionSec);

  function handleRelease(targetSec: number): void {
    controls.seekTo(targetSec);
    setDrag(null);
  }

  function handleStep({ nativeEvent }: AccessibilityActionEvent): void {
    controls.skipBy(
      nativeEvent.actionName === "increment" ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC,
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
      aria-disabled={isDisabled}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleStep}
    >
      <View aria-hidden>
        <Slider
          testID="scrubber"
          value={drag?.startSec ?? positionSec}
          maximumValue={durationSec}
          disabled={isDisabled}
          tapToSeek
          thumbSize={16}
          thumbTintColor={ARTWORK_COLORS.moonlight}
          minimumTrackTintColor={ARTWORK_COLORS.moonlight}
          maximumTrackTintColor={ARTWORK_COLORS.translucentFill}
          onSlidingStart={() =>
            setDrag({ startSec: positionSec, currentSec: positionSec })
          }
          onValueChange={(currentSec) =>
            setDrag((current) => current && { ...current, currentSec })
          }
          onSlidingComplete={handleRelease}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color="textMuted">
          {formatDuration(shownSec)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {isLooping ? "Loops" : `−${formatDuration(durationSec - shownSec)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget },
  times: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -10,
    pointerEvents: "none",
  },
});
