import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { COMPACT_MAX_FONT_SCALE, RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconRadioProps {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option in a row of radio buttons, with its icon above its label. */
export function IconRadio({
  label,
  icon,
  selectedIcon,
  isSelected,
  onPress,
  style,
}: IconRadioProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const colorRole = isSelected ? "primary" : "textMuted";
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selectedOption, style]}
    >
      <Icon name={isSelected ? selectedIcon : icon} color={colors[colorRole]} size={24} />
      <AppText
        variant="badge"
        color={colorRole}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
