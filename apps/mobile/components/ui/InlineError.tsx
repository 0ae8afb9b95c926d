import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): ReactNode {
  const colors = useColors();
  const { accessibility } = useDependencies();
  const { fontScale } = useWindowDimensions();
  useEffect(() => accessibility.announce(message), [accessibility, message]);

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
