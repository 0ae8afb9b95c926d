import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZES } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { AppText } from "./AppText";
import { getButtonColors } from "./Button";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface ArtworkChipProps {
  label: string;
  role: "radio" | "switch";
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A chip for the always dark screens, in the colours of their buttons. */
export function ArtworkChip({
  label,
  role,
  isSelected,
  onPress,
  accessibilityLabel = label,
  icon,
  isDisabled,
}: ArtworkChipProps): ReactNode {
  const { haptics } = useDependencies();
  const { content, container } = getButtonColors(
    isSelected ? "moonlight" : "translucent",
    useColors(),
  );
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, container]}
    >
      {icon && <Icon name={icon} color={content} size={16} />}
      <AppText variant="label" style={{ color: content }}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
});
