import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { SKIP_INTERVAL_SEC } from "../../domain/meditate/playback";
import { usePlaybackControls } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";
import { PressableScale } from "../ui/PressableScale";

const BUTTON_SIZE = 52;
const CLOCKWISE_ARROW_PATH = "M41 20.5A16 16 0 1 1 26 10h5M27 5.5l4.5 4.5-4.5 4.5";

interface SkipButtonProps {
  direction: "back" | "forward";
  isDisabled: boolean;
}

export function SkipButton({ direction, isDisabled }: SkipButtonProps): ReactNode {
  const controls = usePlaybackControls();
  const isBack = direction === "back";
  return (
    <PressableScale
      aria-label={`Skip ${direction} ${SKIP_INTERVAL_SEC} seconds`}
      disabled={isDisabled}
      onPress={() => controls.skipBy(isBack ? -SKIP_INTERVAL_SEC : SKIP_INTERVAL_SEC)}
      style={styles.button}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, isBack && styles.mirrored]}>
        <Svg width={BUTTON_SIZE} height={BUTTON_SIZE}>
          <Path
            d={CLOCKWISE_ARROW_PATH}
            fill="none"
            stroke={ARTWORK_COLORS.moonlight}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="badge" maxFontSizeMultiplier={1.2}>
        {SKIP_INTERVAL_SEC}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
