import type { ComponentRef, ReactNode, Ref } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ARTWORK } from "../../constants/artwork";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useColors, useIsDarkScheme } from "../../context/PaletteContext";
import { ArtworkBackdrop } from "../ui/ArtworkBackdrop";
import { FadeIn } from "../ui/FadeIn";
import { Screen } from "../ui/Screen";

const SCENE_HEIGHT = 176;
/** The space between the header and the content. The scene fades out over this scroll distance. */
const CONTENT_OFFSET = 84;

interface DreamSceneScreenProps {
  scrollRef: Ref<ComponentRef<typeof ScrollView>>;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a lake scene, which fades out before text can cross it. */
export function DreamSceneScreen({
  scrollRef,
  header,
  footer,
  children,
}: DreamSceneScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const isDarkScheme = useIsDarkScheme();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.y),
  );
  const sceneStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, CONTENT_OFFSET], [1, 0], "clamp"),
  }));

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <Animated.View style={[styles.scene, sceneStyle]}>
        <ArtworkBackdrop
          source={isDarkScheme ? ARTWORK.welcome : ARTWORK.island}
          height={insets.top + SCENE_HEIGHT}
          contentPosition={{ top: isDarkScheme ? "42%" : "8%", left: "50%" }}
          fadeColor={colors.background}
          fadeStart={0.45}
        />
      </Animated.View>
      {header}
      <Animated.ScrollView ref={scrollRef} onScroll={handleScroll}>
        <FadeIn entrance="screen" style={styles.content}>
          {children}
        </FadeIn>
      </Animated.ScrollView>
      <View style={styles.footer}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", inset: 0, pointerEvents: "none" },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: CONTENT_OFFSET,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
});
