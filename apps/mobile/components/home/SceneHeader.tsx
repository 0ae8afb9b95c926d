import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ARTWORK } from "../../constants/artwork";
import { ARTWORK_COLORS } from "../../constants/palettes";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { AppText } from "../ui/AppText";
import { ArtworkBackdrop } from "../ui/ArtworkBackdrop";
import type { HomeScene } from "./homeScenes";

/** Relative to the text, so that text of any size stays on the top quarter, which is all sky. */
const ARTWORK_HEIGHT = "400%";
/** The part of the window's height that shows the artwork between the text and the cards. */
const LANDSCAPE_HEIGHT_FRACTION = 0.265;
/** Keeps the lower edge behind the first card in a tall window with a small top inset. */
const ARTWORK_MIN_HEIGHT_FRACTION = 0.48;

interface SceneHeaderProps {
  scene: HomeScene;
  title: string;
  subtitle: string;
}

export function SceneHeader({ scene, title, subtitle }: SceneHeaderProps): ReactNode {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const windowHeight = useWindowDimensions().height;
  const textStyle = { color: ARTWORK_COLORS[`${scene.contentStyle}Text`] };

  return (
    <View style={{ marginBottom: windowHeight * LANDSCAPE_HEIGHT_FRACTION }}>
      <ArtworkBackdrop
        source={ARTWORK[scene.artwork]}
        height={ARTWORK_HEIGHT}
        minHeight={windowHeight * ARTWORK_MIN_HEIGHT_FRACTION}
        contentPosition="top"
        fadeColor={colors.background}
        fadeStart={0.78}
      />
      <LinearGradient
        colors={[ARTWORK_COLORS.night, `${ARTWORK_COLORS.night}00`]}
        locations={[0.6, 1]}
        style={[styles.scrim, { opacity: scene.scrimOpacity }]}
      />
      <View style={[styles.text, { paddingTop }]}>
        <AppText role="heading" variant="title" numberOfLines={2} style={textStyle}>
          {title}
        </AppText>
        <AppText variant="bodyMedium" style={textStyle}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, height: "170%" },
  text: { paddingHorizontal: SCREEN_PADDING },
});
