import { endOfHour } from "date-fns/endOfHour";
import { readRecentActivity } from "../db/recentActivity";
import { listPlayable } from "../domain/meditate/meditation";
import {
  chooseSuggestion,
  type MeditationSuggestion,
} from "../domain/meditate/suggestion";
import {
  getSuggestedCategory,
  type SuggestedCategory,
} from "../domain/profile/dailyRhythm";
import { useCatalogue, usePlaybackConditions } from "./useCatalogue";
import { useCurrentTime } from "./useCurrentTime";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useProfile } from "./useProfile";

const NO_ACTIVITY = { mood: null, wakeEmotion: null, playedIds: [] };

interface SuggestionResult {
  category: SuggestedCategory;
  isLoading: boolean;
  /** Null if nothing suitable can be played. */
  suggestion: MeditationSuggestion | null;
}

export function useMeditationSuggestion(): SuggestionResult {
  const now = useCurrentTime();
  const profile = useProfile();
  const catalogue = useCatalogue();
  const playableMeditations = listPlayable(
    catalogue.meditations,
    usePlaybackConditions(),
  );
  const { data: activity = NO_ACTIVITY, isPending } = useDatabaseQuery({
    queryKey: ["recentActivity", endOfHour(now)],
    tables: ["messages", "dreams", "sessionPlays"],
    read: (db) => readRecentActivity(db, endOfHour(now)),
  });

  const category = getSuggestedCategory(now.getHours(), profile);
  const context = { ...activity, category, intentions: profile.intentions };
  return {
    category,
    isLoading: isPending || catalogue.status === "pending",
    suggestion: chooseSuggestion(playableMeditations, context),
  };
}
