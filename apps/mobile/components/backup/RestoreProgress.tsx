import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";

interface RestoreProgressProps {
  /** The validated part of the file. The merge starts at 1. */
  fraction: number;
}

/** The merge blocks the JavaScript thread, so only the native spinner can move during it. */
export function RestoreProgress({ fraction }: RestoreProgressProps): ReactNode {
  const colors = useColors();
  const isMerging = fraction === 1;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="caption" color="textMuted">
            Step {isMerging ? 2 : 1} of 2
          </AppText>
          <AppText variant="bodyStrong">
            {isMerging ? "Saving to this phone…" : "Checking the file…"}
          </AppText>
        </View>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      {!isMerging && <ProgressBar label="Checking the file" fraction={fraction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
