import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { Tone } from "./IconTile";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = "primary" }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} color={colors[tone]} size={12} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
