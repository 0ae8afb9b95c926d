import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { PressableScale } from "./PressableScale";

interface ListRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  description?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. Pass null for a row that acts at once. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  label,
  onPress,
  value,
  description,
  isDestructive = false,
  trailing = <Chevron />,
}: ListRowProps): ReactNode {
  const showsIcon = useHasWidthForDecoration();
  return (
    <PressableScale
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      {showsIcon && (
        <IconTile icon={icon} tone={isDestructive ? "danger" : "primary"} size={34} />
      )}
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <AppText
            variant="bodyMedium"
            color={isDestructive ? "danger" : "text"}
            style={styles.shrink}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.shrink}
            >
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </PressableScale>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color={useColors().textMuted} size={18} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  shrink: { flexShrink: 1 },
});
