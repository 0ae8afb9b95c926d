import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook, useIsDarkScheme } from "../../context/PaletteContext";

interface ScreenProps {
  children: ReactNode;
  /** Lets artwork reach under the status bar. The content then applies the top inset itself. */
  isFullBleed?: boolean;
  statusBarStyle?: "light" | "dark";
  style?: StyleProp<ViewStyle>;
}

/** The root of every route: background, status bar and top inset. */
export function Screen({
  children,
  isFullBleed = false,
  statusBarStyle,
  style,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const defaultStatusBarStyle = useIsDarkScheme() ? "light" : "dark";
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }, style]}>
      {isFocused && <StatusBar style={statusBarStyle ?? defaultStatusBarStyle} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
