import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ARTWORK, type ArtworkName } from "../../constants/artwork";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";

interface PalettePreviewProps {
  artwork: ArtworkName;
}

/** A miniature conversation in the colours of the nearest `PaletteContext`. */
export function PalettePreview({ artwork }: PalettePreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.preview}>
      <Image
        source={ARTWORK[artwork]}
        contentPosition={{ top: "25%" }}
        style={styles.artwork}
      />
      <View style={[styles.bubble, styles.replyBubble]}>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
      <View style={[styles.bubble, styles.userBubble]}>
        <View style={[styles.line, styles.userLine]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    gap: 6,
    paddingBottom: 10,
    borderRadius: RADIUS.field,
    overflow: "hidden",
    backgroundColor: colors.primarySoft,
  },
  artwork: { aspectRatio: 1.6, marginBottom: -SPACING.xxl },
  bubble: { gap: 5, marginHorizontal: 10, padding: 10, borderRadius: RADIUS.tile },
  replyBubble: {
    width: "66%",
    borderBottomLeftRadius: RADIUS.bubbleTail,
    backgroundColor: colors.surface,
  },
  userBubble: {
    width: "52%",
    alignSelf: "flex-end",
    borderBottomRightRadius: RADIUS.bubbleTail,
    backgroundColor: colors.primary,
  },
  line: {
    height: 4,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
    backgroundColor: colors.outline,
  },
  shortLine: { width: "60%" },
  userLine: { backgroundColor: colors.onPrimary },
}));
