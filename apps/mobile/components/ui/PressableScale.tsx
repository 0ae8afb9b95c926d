import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { MOTION } from "../../constants/tokens";
import { useIsReduceMotionEnabled } from "../../hooks/useDevice";

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.9 };
const DISABLED_OPACITY = 0.5;
const PRESSED_OPACITY = 0.85;

export interface PressableScaleProps extends Omit<
  PressableProps,
  "style" | "onPressIn" | "onPressOut"
> {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it needs a label, and it dims and shrinks while pressed. */
export function PressableScale({
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const pressedScale = useIsReduceMotionEnabled() ? 1 : MOTION.pressScale;
  const isDimmed = pressableProps.disabled && !pressableProps["aria-busy"];
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <ReanimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
