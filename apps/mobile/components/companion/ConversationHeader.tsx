import type { ReactNode } from "react";
import { View } from "react-native";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useOpenSupportSheet } from "../../hooks/useOverlays";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { CompanionAvatar } from "./CompanionAvatar";

/** Below this width at the default text size, the AI notice needs the avatar's space. */
const AVATAR_MIN_WINDOW_WIDTH = 370;

interface ConversationHeaderProps {
  onOpenMenu: () => void;
}

export function ConversationHeader({ onOpenMenu }: ConversationHeaderProps): ReactNode {
  const styles = useStyles();
  const { width } = useScaledWindow();
  const goBack = useGoBack();
  const openSupportSheet = useOpenSupportSheet();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <View style={width < AVATAR_MIN_WINDOW_WIDTH && styles.hidden}>
        <CompanionAvatar size={36} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Companion
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          AI · not medical care
        </AppText>
      </View>
      <IconButton icon="help-buoy-outline" label="Support" onPress={openSupportSheet} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Conversation options"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  hidden: { display: "none" },
  text: { flex: 1, paddingLeft: SPACING.xs },
}));
