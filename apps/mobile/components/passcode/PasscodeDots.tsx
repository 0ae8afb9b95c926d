import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { RADIUS, SPACING } from "../../constants/tokens";
import { PASSCODE_LENGTH } from "../../domain/passcode/passcode";

interface PasscodeDotsProps {
  digitCount: number;
}

export function PasscodeDots({ digitCount }: PasscodeDotsProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PASSCODE_LENGTH} digits entered`}
      style={styles.dots}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: "row",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: ARTWORK_COLORS.moonlight,
  },
  filledDot: { backgroundColor: ARTWORK_COLORS.moonlight },
});
