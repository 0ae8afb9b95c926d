import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZES } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { type ButtonVariant, getButtonColors } from "./Button";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  size = SIZES.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { content, container } = getButtonColors(variant, useColors());
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, container, { width: size, height: size }]}
    >
      <Icon name={icon} color={content} size={Math.round(size * 0.48)} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
