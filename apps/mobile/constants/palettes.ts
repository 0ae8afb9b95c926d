import type { WakeEmotion } from "@stillmere/shared/api";
import type { PaletteName } from "../domain/appearance";

export interface ColorPalette {
  background: string;
  surface: string;
  /** Decoration only. The edge of a control uses `outline`. */
  border: string;
  outline: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  primarySoft: string;
  accent: string;
  accentSoft: string;
  danger: string;
  dangerSoft: string;
}

export type ColorRole = keyof ColorPalette;

export const PALETTES: Record<PaletteName, { light: ColorPalette; dark: ColorPalette }> =
  {
    lake: {
      light: {
        background: "#FAF6EF",
        surface: "#FFFFFF",
        border: "#EAE2D6",
        outline: "#8B877E",
        text: "#1F2A30",
        textMuted: "#5F686B",
        primary: "#276B73",
        onPrimary: "#FFFFFF",
        primarySoft: "#E3F0EE",
        accent: "#8F5A12",
        accentSoft: "#FBEDD5",
        danger: "#B03A3A",
        dangerSoft: "#FBE9E6",
      },
      dark: {
        background: "#0D1326",
        surface: "#182038",
        border: "#27314F",
        outline: "#6F7A9C",
        text: "#F1EFE9",
        textMuted: "#A3ACC4",
        primary: "#8ED1CE",
        onPrimary: "#0B2428",
        primarySoft: "#1A3446",
        accent: "#F0C585",
        accentSoft: "#38312F",
        danger: "#F29B94",
        dangerSoft: "#3B2533",
      },
    },
    heather: {
      light: {
        background: "#F9F5F2",
        surface: "#FFFFFF",
        border: "#E9E1E0",
        outline: "#8B8490",
        text: "#28233A",
        textMuted: "#665F75",
        primary: "#64519F",
        onPrimary: "#FFFFFF",
        primarySoft: "#EEE9F8",
        accent: "#8F5A12",
        accentSoft: "#FBEDD5",
        danger: "#B03A3A",
        dangerSoft: "#FBE9E6",
      },
      dark: {
        background: "#141024",
        surface: "#211B38",
        border: "#322A50",
        outline: "#7D739F",
        text: "#F2EEF7",
        textMuted: "#B0A7C8",
        primary: "#BFB0F2",
        onPrimary: "#1D1440",
        primarySoft: "#2F2752",
        accent: "#F0C585",
        accentSoft: "#3B2F31",
        danger: "#F29B94",
        dangerSoft: "#3F2434",
      },
    },
    ember: {
      light: {
        background: "#FCF6EF",
        surface: "#FFFFFF",
        border: "#EFE1D3",
        outline: "#94837A",
        text: "#31221B",
        textMuted: "#6F6057",
        primary: "#A44B27",
        onPrimary: "#FFFFFF",
        primarySoft: "#FBEBE0",
        accent: "#8F5A12",
        accentSoft: "#FBEDD5",
        danger: "#A82F45",
        dangerSoft: "#FBE9EA",
      },
      dark: {
        background: "#170F0D",
        surface: "#271B17",
        border: "#3B2A23",
        outline: "#8D766A",
        text: "#F6EEE6",
        textMuted: "#BDA99C",
        primary: "#F0A983",
        onPrimary: "#2E1408",
        primarySoft: "#3C261C",
        accent: "#F0C585",
        accentSoft: "#3A2C1B",
        danger: "#F59AA6",
        dangerSoft: "#402024",
      },
    },
    fern: {
      light: {
        background: "#F7F6EE",
        surface: "#FFFFFF",
        border: "#E4E3D3",
        outline: "#83887A",
        text: "#1F2B21",
        textMuted: "#5D675B",
        primary: "#426B40",
        onPrimary: "#FFFFFF",
        primarySoft: "#E7F0E0",
        accent: "#8F5A12",
        accentSoft: "#FBEDD5",
        danger: "#B03A3A",
        dangerSoft: "#FBE9E6",
      },
      dark: {
        background: "#0D1612",
        surface: "#18251E",
        border: "#27382E",
        outline: "#6C8374",
        text: "#EFF1E6",
        textMuted: "#A3B3A5",
        primary: "#A5D19B",
        onPrimary: "#10250E",
        primarySoft: "#213827",
        accent: "#F0C585",
        accentSoft: "#34301F",
        danger: "#F29B94",
        dangerSoft: "#382523",
      },
    },
  };

export const EMOTION_COLORS: Record<WakeEmotion, string> = {
  calm: "#4FA3A5",
  joy: "#E0A030",
  fear: "#8367C7",
  sadness: "#5586D1",
  confusion: "#C873A6",
  anger: "#D9674E",
  neutral: "#8C949C",
};

/** Colours for content that is drawn over artwork. They do not follow the palette. */
export const ARTWORK_COLORS = {
  night: "#131233",
  moonlight: "#FFF4DC",
  darkText: "#1B1B45",
  lightText: "#FFFFFF",
  translucentFill: "rgba(255, 255, 255, 0.16)",
  scrim: "rgba(13, 19, 38, 0.6)",
} as const;
