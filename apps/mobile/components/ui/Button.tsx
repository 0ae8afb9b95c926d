import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { ARTWORK_COLORS, type ColorPalette } from "../../constants/palettes";
import { RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

/** "moonlight" and "translucent" are for buttons over artwork. */
export type ButtonVariant =
  "primary" | "soft" | "surface" | "plain" | "danger" | "moonlight" | "translucent";

export function getButtonColors(
  variant: ButtonVariant,
  colors: ColorPalette,
): { content: string; container: ViewStyle } {
  switch (variant) {
    case "primary":
      return {
        content: colors.onPrimary,
        container: {
          backgroundColor: colors.primary,
          boxShadow: `0 6px 16px ${colors.primary}33`,
        },
      };
    case "soft":
      return {
        content: colors.primary,
        container: { backgroundColor: colors.primarySoft },
      };
    case "surface":
      return {
        content: colors.text,
        container: {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
      };
    case "plain":
      return { content: colors.primary, container: {} };
    case "danger":
      return { content: colors.onPrimary, container: { backgroundColor: colors.danger } };
    case "moonlight":
      return {
        content: ARTWORK_COLORS.darkText,
        container: { backgroundColor: ARTWORK_COLORS.moonlight },
      };
    case "translucent":
      return {
        content: ARTWORK_COLORS.lightText,
        container: { backgroundColor: ARTWORK_COLORS.translucentFill },
      };
  }
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { content, container } = getButtonColors(variant, useColors());
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === "plain" && styles.plain, container, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText
        variant="bodyStrong"
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={content} size={18} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  plain: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
