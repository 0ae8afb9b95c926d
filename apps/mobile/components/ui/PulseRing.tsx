import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MOTION, RADIUS } from "../../constants/tokens";
import { usePulse } from "../../hooks/usePulse";

interface PulseRingProps {
  /** A circular element. */
  children: ReactNode;
  color: string;
  isActive?: boolean;
}

export function PulseRing({
  children,
  color,
  isActive = true,
}: PulseRingProps): ReactNode {
  const progress = usePulse(MOTION.pulseDurationMs, isActive);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.16 - progress.get() * 0.08,
    transform: [{ scale: 1.12 + progress.get() * 0.16 }],
  }));

  return (
    <View>
      <Animated.View style={[styles.ring, { backgroundColor: color }, pulseStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: 0, borderRadius: RADIUS.pill },
});
