import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { MAX_FONT_SIZE, type TextVariant, TYPOGRAPHY } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";

export interface AppTextProps extends ComponentProps<typeof Text> {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
