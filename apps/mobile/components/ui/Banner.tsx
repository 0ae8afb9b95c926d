import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { Tone } from "./IconTile";
import { TextLink } from "./TextLink";

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Spans the screen with square corners. */
  isFullWidth?: boolean;
}

export function Banner({
  icon,
  message,
  tone = "accent",
  action,
  isFullWidth = false,
}: BannerProps): ReactNode {
  const colors = useColors();
  const isRow = useHasWidthForDecoration();
  return (
    <View
      style={[
        isRow ? styles.row : styles.column,
        isFullWidth ? styles.fullWidth : styles.inset,
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      {isRow && <Icon name={icon} color={colors[tone]} size={16} />}
      <AppText
        variant="caption"
        color={tone}
        style={[styles.message, action && styles.grow]}
      >
        {message}
      </AppText>
      {action && <TextLink {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-start" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  inset: { borderRadius: RADIUS.field, paddingHorizontal: 14 },
  fullWidth: { justifyContent: "center", paddingHorizontal: SPACING.xl },
  message: { flexShrink: 1, paddingVertical: 10 },
  grow: { flexGrow: 1 },
});
