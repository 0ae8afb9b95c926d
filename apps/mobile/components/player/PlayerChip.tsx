import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZES } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { AppText } from "../ui/AppText";
import { getButtonColors } from "../ui/Button";
import { Icon, type IconName } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";

interface PlayerChipProps {
  label: string;
  role: "radio" | "switch";
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
}

export function PlayerChip({
  label,
  role,
  isSelected,
  onPress,
  icon,
  isDisabled,
}: PlayerChipProps): ReactNode {
  const { haptics } = useDependencies();
  const { content, container } = getButtonColors(
    isSelected ? "moonlight" : "translucent",
    useColors(),
  );
  return (
    <PressableScale
      role={role}
      aria-label={label}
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
