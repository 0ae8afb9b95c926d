import type { WakeEmotion } from "@stillmere/shared/api";
import type { IconName } from "../ui/Icon";

export const EMOTION_ICONS: Record<WakeEmotion, IconName> = {
  calm: "water",
  joy: "sunny",
  fear: "thunderstorm",
  sadness: "rainy",
  confusion: "shuffle",
  anger: "flame",
  neutral: "ellipse-outline",
};
