import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  COMPACT_MAX_FONT_SCALE,
  SCREEN_PADDING,
  SIZES,
  SPACING,
} from "../../constants/tokens";
import { useGoBack } from "../../hooks/useBackNavigation";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const DISMISS_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
  minimize: { icon: "chevron-down", label: "Minimise" },
} as const;

interface NavigationBarProps {
  title?: string;
  dismissKind?: keyof typeof DISMISS_BUTTONS;
  /** Defaults to going back. */
  onDismiss?: () => void;
  actions?: ReactNode;
  isOverArtwork?: boolean;
}

export function NavigationBar({
  title,
  dismissKind = "back",
  onDismiss,
  actions,
  isOverArtwork = false,
}: NavigationBarProps): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton
        {...DISMISS_BUTTONS[dismissKind]}
        variant={isOverArtwork ? "translucent" : "surface"}
        onPress={onDismiss ?? goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  actions: {
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
