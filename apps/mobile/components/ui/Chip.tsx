import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: string;
}

export function Chip({
  label,
  onPress,
  role = "button",
  accessibilityLabel = label,
  isSelected = false,
  icon,
  iconColor,
}: ChipProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { haptics } = useDependencies();
  const contentRole = isSelected ? "primary" : "text";

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} color={iconColor ?? colors[contentRole]} size={16} />}
      <AppText variant="label" color={contentRole} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** Lays out chips or badges in wrapping rows. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().group, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
}));
