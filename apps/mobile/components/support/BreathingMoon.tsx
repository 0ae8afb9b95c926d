import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS } from "../../constants/tokens";
import { type BreathPosition, PHASE_DURATIONS_SEC } from "../../domain/support/breathing";
import { useIsReduceMotionEnabled } from "../../hooks/useDevice";
import { AppText } from "../ui/AppText";

const WINDOW_HEIGHT_FRACTION = 0.33;
const REST_TRANSITION_SEC = 1;
const STATIC_EXPANSION = 0.5;

/** Three halos and the moon, with their scales after an exhalation and after an inhalation. */
const DISCS = [
  { opacity: 0.06, minScale: 0.58, maxScale: 1 },
  { opacity: 0.1, minScale: 0.49, maxScale: 0.83 },
  { opacity: 0.16, minScale: 0.41, maxScale: 0.67 },
  { opacity: 1, minScale: 0.34, maxScale: 0.52 },
];

interface BreathingMoonProps {
  position: BreathPosition | null;
}

/** Grows and shrinks with the breath. Under Reduce Motion it counts the seconds instead. */
export function BreathingMoon({ position }: BreathingMoonProps): ReactNode {
  const size = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const isStatic = useIsReduceMotionEnabled();
  const expansion = useSharedValue(isStatic ? STATIC_EXPANSION : 0);
  const phase = position?.phase;

  useEffect(() => {
    const durationSec = phase ? PHASE_DURATIONS_SEC[phase] : REST_TRANSITION_SEC;
    const timing = { duration: durationSec * 1000, easing: Easing.inOut(Easing.sin) };
    const targetExpansion = phase === "inhale" ? 1 : 0;
    expansion.set(isStatic ? STATIC_EXPANSION : withTiming(targetExpansion, timing));
  }, [expansion, isStatic, phase]);

  return (
    <View aria-hidden style={[styles.moon, { width: size, height: size }]}>
      {DISCS.map((disc) => (
        <Disc key={disc.maxScale} {...disc} expansion={expansion} />
      ))}
      {isStatic && (
        <AppText variant="display" style={styles.count}>
          {position?.phaseSecond}
        </AppText>
      )}
    </View>
  );
}

interface DiscProps {
  opacity: number;
  minScale: number;
  maxScale: number;
  expansion: SharedValue<number>;
}

function Disc({ opacity, minScale, maxScale, expansion }: DiscProps): ReactNode {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: minScale + expansion.get() * (maxScale - minScale) }],
  }));
  return <Animated.View style={[styles.disc, { opacity }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  moon: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    // The outer halo passes behind the navigation bar, which keeps the moon above the hills.
    marginTop: -68,
    pointerEvents: "none",
  },
  disc: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: ARTWORK_COLORS.moonlight,
    boxShadow: `0 0 64px ${ARTWORK_COLORS.moonlight}80`,
  },
  count: { color: ARTWORK_COLORS.darkText },
});
