import type { COLOR_MODES, PaletteName } from "../../domain/appearance";

export type ColorMode = (typeof COLOR_MODES)[number];

export const PALETTE_LABELS: Record<PaletteName, string> = {
  lake: "Lake",
  heather: "Heather",
  ember: "Ember",
  fern: "Fern",
};

export const COLOR_MODE_LABELS: Record<ColorMode, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};
