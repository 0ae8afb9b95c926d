import { createContext, use, useMemo } from "react";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { type ColorPalette, PALETTES } from "../constants/palettes";
import type { PaletteName } from "../domain/appearance";

export interface PaletteSelection {
  name: PaletteName;
  scheme: "light" | "dark";
}

export const PaletteContext = createContext<PaletteSelection>({
  name: "lake",
  scheme: "light",
});

export function useColors(): ColorPalette {
  const { name, scheme } = use(PaletteContext);
  return PALETTES[name][scheme];
}

export function useIsDarkScheme(): boolean {
  return use(PaletteContext).scheme === "dark";
}

/** Returns a hook for styles that depend on the palette. Other styles use `StyleSheet`. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ColorPalette) => Styles): () => Styles {
  return function useStyles() {
    const colors = useColors();
    return useMemo(() => createStyles(colors), [colors]);
  };
}
