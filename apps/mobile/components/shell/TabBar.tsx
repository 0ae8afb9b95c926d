import { LinearGradient } from "expo-linear-gradient";
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import {
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_PADDING,
  SIZES,
  SPACING,
} from "../../constants/tokens";
import { useColors } from "../../context/PaletteContext";
import { useDependencies } from "../../context/RuntimeContext";
import { MiniPlayer } from "../meditate/MiniPlayer";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableScale } from "../ui/PressableScale";

export const TABS = [
  { name: "index", label: "Home", icon: "home" },
  { name: "companion", label: "Companion", icon: "chatbubble-ellipses" },
  { name: "dreams", label: "Dreams", icon: "moon" },
  { name: "meditate", label: "Meditate", icon: "leaf" },
  { name: "profile", label: "Profile", icon: "person" },
] as const;

/** Floats over the tab screens, which keep clear of it with `useBottomTabBarHeight`. */
export function TabBar({
  state,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { haptics } = useDependencies();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);

  function handleTabPress(routeKey: string, isSelected: boolean): void {
    haptics.playSelection();
    emitter.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected) navigateToTab(routeKey);
  }

  return (
    <View
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            marginBottom: Math.max(insets.bottom, SPACING.lg),
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const tab = TABS.find(({ name }) => name === route.name);
          if (!tab) return null;
          const isSelected = index === state.index;
          const colorRole = isSelected ? "primary" : "textMuted";
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => handleTabPress(route.key, isSelected)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? tab.icon : `${tab.icon}-outline`}
                color={colors[colorRole]}
                size={22}
              />
              <AppText
                variant="badge"
                color={colorRole}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                style={styles.label}
              >
                {tab.label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: "box-none",
  },
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
  bar: {
    minHeight: SIZES.tabBarHeight,
    flexDirection: "row",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  label: { fontSize: 11 },
});
