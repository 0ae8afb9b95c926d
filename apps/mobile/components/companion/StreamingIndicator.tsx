import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { usePulse } from "../../hooks/usePulse";

const PULSE_PERIOD_MS = 1600;
const DOT_PHASES = [0, 0.5, 1];

export function StreamingIndicator(): ReactNode {
  const progress = usePulse(PULSE_PERIOD_MS);
  return (
    <View style={useStyles().row}>
      {DOT_PHASES.map((phase) => (
        <PulsingDot key={phase} phase={phase} progress={progress} />
      ))}
    </View>
  );
}

interface PulsingDotProps {
  /** The value of `progress` at which the dot is opaque. */
  phase: number;
  progress: SharedValue<number>;
}

function PulsingDot({ phase, progress }: PulsingDotProps): ReactNode {
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.7 * Math.abs(progress.get() - phase),
  }));
  return <Animated.View style={[useStyles().dot, pulseStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: 5, paddingVertical: SPACING.sm },
  dot: {
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
}));
