import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { useToastText } from "../../hooks/useOverlays";
import { AppText } from "../ui/AppText";
import { FadeIn } from "../ui/FadeIn";

/** Appears at the top, where neither the keyboard nor a sheet covers it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const text = useToastText();
  if (text === null) return null;

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <FadeIn key={text} style={styles.toast}>
        <AppText variant="label" color="background" align="center">
          {text}
        </AppText>
      </FadeIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: "absolute",
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
