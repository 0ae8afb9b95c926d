import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { PressableScale, type PressableScaleProps } from "./PressableScale";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function PressableCard({
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  return <PressableScale style={[useStyles().card, style]} {...pressableProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
