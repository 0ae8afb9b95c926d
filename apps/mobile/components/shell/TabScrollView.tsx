import { useScrollToTop } from "expo-router";
import { useBottomTabBarHeight } from "expo-router/js-tabs";
import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";

interface TabScrollViewProps {
  children: ReactNode;
}

/** Padded, scrolling content of a tab that ends above the tab bar. */
export function TabScrollView({ children }: TabScrollViewProps): ReactNode {
  const paddingBottom = useBottomTabBarHeight() + SPACING.lg;
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SCREEN_PADDING },
});
