import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" color={colors.danger} size={17 * fontScale} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexShrink: 1, flexDirection: "row", gap: 6 },
  message: { flexShrink: 1 },
});
