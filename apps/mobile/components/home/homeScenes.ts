import type { ArtworkName } from "../../constants/artwork";
import type { SuggestedCategory } from "../../domain/profile/dailyRhythm";

export interface HomeScene {
  artwork: ArtworkName;
  /** The colour at the artwork's top edge. */
  skyColor: string;
  /** The style of the greeting and the status bar. */
  contentStyle: "light" | "dark";
  /** Darkens the sky until the greeting has a contrast of 4.5:1. */
  scrimOpacity: number;
}

export const HOME_SCENES: Record<SuggestedCategory, HomeScene> = {
  morning: {
    artwork: "homeMorning",
    skyColor: "#97A3C6",
    contentStyle: "dark",
    scrimOpacity: 0,
  },
  focus: {
    artwork: "homeFocus",
    skyColor: "#64A5CB",
    contentStyle: "dark",
    scrimOpacity: 0,
  },
  unwind: {
    artwork: "homeUnwind",
    skyColor: "#443467",
    contentStyle: "light",
    scrimOpacity: 0.2,
  },
  sleep: {
    artwork: "homeSleep",
    skyColor: "#141E46",
    contentStyle: "light",
    scrimOpacity: 0.1,
  },
};
