import lotus from "../assets/artwork/a-kinder-voice.webp";
import companionAvatar from "../assets/artwork/companion-avatar.webp";
import stones from "../assets/artwork/counting-breaths.webp";
import fullMoon from "../assets/artwork/drifting-off.webp";
import homeFocus from "../assets/artwork/home-focus.webp";
import homeMorning from "../assets/artwork/home-morning.webp";
import homeSleep from "../assets/artwork/home-sleep.webp";
import homeUnwind from "../assets/artwork/home-unwind.webp";
import lanterns from "../assets/artwork/naming-the-feeling.webp";
import rain from "../assets/artwork/rain-on-the-lake.webp";
import island from "../assets/artwork/remembering-a-dream.webp";
import waves from "../assets/artwork/slow-waves.webp";
import welcome from "../assets/artwork/welcome.webp";

/** Scenes bundled with the app. Meditation covers come from the API. */
export const ARTWORK = {
  companionAvatar,
  fullMoon,
  homeFocus,
  homeMorning,
  homeSleep,
  homeUnwind,
  island,
  lanterns,
  lotus,
  rain,
  stones,
  waves,
  welcome,
} as const;

export type ArtworkName = keyof typeof ARTWORK;
