import type { NativeStackNavigationOptions } from "expo-router";
import { useColors } from "../context/PaletteContext";
import { useIsReduceMotionEnabled } from "./useDevice";

export function useStackOptions(
  animation: NativeStackNavigationOptions["animation"],
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useIsReduceMotionEnabled() ? "none" : animation,
    contentStyle: { backgroundColor: useColors().background },
  };
}
