import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android does not select a weight of a loaded font. */
export const FONTS = {
  regular: "Nunito_400Regular",
  semiBold: "Nunito_600SemiBold",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  sheetTitle: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large text settings scale every variant up to this size, so a title's words stay whole. */
export const MAX_FONT_SIZE = 40;

/** The `maxFontSizeMultiplier` of text in a bar or a segment, which cannot scroll or wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_PADDING = 20;

export const RADIUS = {
  tile: 13,
  field: 16,
  button: 18,
  bubble: 20,
  bubbleTail: 4,
  card: 22,
  tabBar: 24,
  sheet: 28,
  pill: 999,
} as const;

export const SIZES = { buttonHeight: 54, tabBarHeight: 64, touchTarget: 44 } as const;

export const MOTION = {
  pressScale: 0.97,
  enterDurationMs: 260,
  screenEnterDurationMs: 500,
  pulseDurationMs: 4000,
} as const;

export const FLOATING_SHADOW = "0 8px 24px rgba(13, 19, 38, 0.16)";
