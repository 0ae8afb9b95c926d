import type {
  Intention,
  Meditation,
  MeditationCategory,
  WakeEmotion,
} from "@stillmere/shared/schemas";
import { isLowMood, type Mood } from "../companion/mood";
import { INTENTION_LABELS } from "../profile/profile";

export interface RecentActivity {
  mood: Mood | null;
  wakeEmotion: WakeEmotion | null;
  /** Newest first. */
  playedIds: string[];
}

export interface SuggestionContext extends RecentActivity {
  category: MeditationCategory;
  intentions: Intention[];
}

export interface MeditationSuggestion {
  meditation: Meditation;
  reason: string;
}

interface Match {
  weight: number;
  reason: string;
}

// A low mood outweighs all other signals together; the latest play outweighs the remaining two.
const WEIGHTS = { lowMood: 8, latestPlay: -4, wakeEmotion: 2, intention: 1 };

const WAKE_EMOTION_REASONS: Record<Exclude<WakeEmotion, "neutral">, string> = {
  calm: "Because you woke calm",
  joy: "Because you woke joyful",
  fear: "Because you woke afraid",
  sadness: "Because you woke sad",
  confusion: "Because you woke confused",
  anger: "Because you woke angry",
};

/** Lists the signals that `meditation` fits, strongest first. */
function listMatches(meditation: Meditation, context: SuggestionContext): Match[] {
  const { mood, wakeEmotion, intentions } = context;
  const intention = meditation.intentions.find((value) => intentions.includes(value));
  const matches: Match[] = [];
  if (meditation.forLowMood && isLowMood(mood)) {
    matches.push({ weight: WEIGHTS.lowMood, reason: "Because you've felt low" });
  }
  if (
    wakeEmotion &&
    wakeEmotion !== "neutral" &&
    meditation.wakeEmotions.includes(wakeEmotion)
  ) {
    matches.push({
      weight: WEIGHTS.wakeEmotion,
      reason: WAKE_EMOTION_REASONS[wakeEmotion],
    });
  }
  if (intention) {
    const reason = `Because you chose ${INTENTION_LABELS[intention].toLowerCase()}`;
    matches.push({ weight: WEIGHTS.intention, reason });
  }
  return matches;
}

function scoreMeditation(meditation: Meditation, context: SuggestionContext): number {
  const playIndex = context.playedIds.indexOf(meditation.id);
  const repeatScore = playIndex === -1 ? 0 : WEIGHTS.latestPlay / (playIndex + 1);
  return listMatches(meditation, context).reduce(
    (sum, { weight }) => sum + weight,
    repeatScore,
  );
}

function findBestInCategory(
  meditations: Meditation[],
  category: MeditationCategory,
  context: SuggestionContext,
): Meditation | undefined {
  return meditations
    .filter((meditation) => meditation.category === category)
    .sort(
      (first, second) =>
        scoreMeditation(second, context) - scoreMeditation(first, context),
    )[0];
}

/** Chooses within `context.category`, or else a soundscape, which suits any hour. */
export function chooseSuggestion(
  playableMeditations: Meditation[],
  context: SuggestionContext,
): MeditationSuggestion | null {
  const meditation =
    findBestInCategory(playableMeditations, context.category, context) ??
    findBestInCategory(playableMeditations, "soundscape", context);
  if (!meditation) return null;
  const [strongestMatch] = listMatches(meditation, context);
  return { meditation, reason: strongestMatch?.reason ?? "Suits this time of day" };
}
