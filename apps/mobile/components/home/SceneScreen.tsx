import { useScrollToTop } from "expo-router";
import { useBottomTabBarHeight } from "expo-router/js-tabs";
import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/tokens";
import { Screen } from "../ui/Screen";
import type { HomeScene } from "./homeScenes";

/** The scroll offset at which the greeting reaches the status bar. */
const OPAQUE_SCROLL_OFFSET = SPACING.md;

interface SceneScreenProps {
  scene: HomeScene;
  children: ReactNode;
}

/** A full-bleed scrolling tab. The status bar gains a background before content passes under it. */
export function SceneScreen({ scene, children }: SceneScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomTabBarHeight() + SPACING.lg;
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.y),
  );
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollOffset.get() / OPAQUE_SCROLL_OFFSET),
  }));

  return (
    <Screen isFullBleed statusBarStyle={scene.contentStyle}>
      <Animated.ScrollView
        ref={scrollViewRef}
        bounces={false}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom }}
      >
        {children}
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackground,
          { height: insets.top, backgroundColor: scene.skyColor },
          opacityStyle,
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
});
