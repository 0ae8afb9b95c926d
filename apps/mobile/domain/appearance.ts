import * as z from "zod";
import { defineSetting } from "./setting";

export const PALETTE_NAMES = ["lake", "heather", "ember", "fern"] as const;
export const COLOR_MODES = ["system", "light", "dark"] as const;

export type PaletteName = (typeof PALETTE_NAMES)[number];

export const appearanceSetting = defineSetting({
  key: "appearance",
  schema: z.object({ palette: z.enum(PALETTE_NAMES), colorMode: z.enum(COLOR_MODES) }),
  defaultValue: { palette: "lake", colorMode: "system" },
});
