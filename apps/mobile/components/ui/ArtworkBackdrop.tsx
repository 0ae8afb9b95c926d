import { Image, type ImageProps } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

interface ArtworkBackdropProps {
  source: ImageProps["source"];
  height: DimensionValue;
  minHeight?: number;
  /** The six-digit hex colour that the lower edge fades into. */
  fadeColor: string;
  /** Where the fade starts, as a fraction of `height`. */
  fadeStart?: number;
  contentPosition?: ImageProps["contentPosition"];
}

/** A scene at the top of its parent, behind the parent's content. */
export function ArtworkBackdrop({
  source,
  height,
  minHeight,
  fadeColor,
  fadeStart = 0.65,
  contentPosition,
}: ArtworkBackdropProps): ReactNode {
  return (
    <View aria-hidden style={[styles.backdrop, { height, minHeight }]}>
      <Image
        source={source}
        contentPosition={contentPosition}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${fadeColor}00`, fadeColor]}
        locations={[fadeStart, 0.99]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  // Overlaps the image's edge, which can fall between two pixels.
  fade: { position: "absolute", top: 0, left: 0, right: 0, bottom: -1 },
});
