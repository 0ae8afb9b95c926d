import { useWindowDimensions } from "react-native";

const DECORATION_MIN_WIDTH = 240;

/** The window's size divided by the text scale: large text counts as a smaller window. */
export function useScaledWindow(): { width: number; height: number } {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

/** False when text is so large that an icon or artwork beside it would split its words. */
export function useHasWidthForDecoration(): boolean {
  return useScaledWindow().width >= DECORATION_MIN_WIDTH;
}
