import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { usePulse } from "../../hooks/usePulse";
import { Card } from "./Card";

const PULSE_PERIOD_MS = 1800;

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = "100%",
  radius = RADIUS.tile,
}: SkeletonProps): ReactNode {
  const backgroundColor = useColors().border;
  const progress = usePulse(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 0.5 }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor }, pulseStyle]}
    />
  );
}

interface SkeletonCardsProps {
  count?: number;
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 4 }: SkeletonCardsProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="90%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
