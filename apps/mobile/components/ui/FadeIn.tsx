import { type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { MOTION } from "../../constants/tokens";
import { useIsReduceMotionEnabled } from "../../hooks/useDevice";

const ENTRANCES = {
  element: { durationMs: MOTION.enterDurationMs, offset: 6 },
  screen: { durationMs: MOTION.screenEnterDurationMs, offset: 16 },
};

// iOS excludes a fully transparent view from touches and from VoiceOver.
const INITIAL_PROGRESS = 0.05;

interface FadeInProps {
  children: ReactNode;
  entrance?: keyof typeof ENTRANCES;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({
  children,
  entrance = "element",
  style,
}: FadeInProps): ReactNode {
  const { durationMs, offset } = ENTRANCES[entrance];
  const progress = useSharedValue(useIsReduceMotionEnabled() ? 1 : INITIAL_PROGRESS);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  useEffect(
    () => progress.set(withTiming(1, { duration: durationMs })),
    [durationMs, progress],
  );

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
