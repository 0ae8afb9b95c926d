import { readRecentActivity } from "../../db/recentActivity";
import { listPlayable } from "../../domain/meditate/meditation";
import { chooseSuggestion } from "../../domain/meditate/suggestion";
import { getSuggestedCategory } from "../../domain/profile/dailyRhythm";
import { getProfile } from "../profile/profile";
import type { Account } from "../runtime";
import { getPlaybackConditions } from "./availability";

/** Returns the id of a meditation for a low mood that suits the hour and can be played now. */
export function chooseMeditationForLowMood(account: Account): string | null {
  const now = new Date();
  const profile = getProfile(account);
  const catalogue = account.stores.downloads.getState().catalogue ?? [];
  const candidates = listPlayable(catalogue, getPlaybackConditions(account)).filter(
    ({ forLowMood }) => forLowMood,
  );
  const suggestion = chooseSuggestion(candidates, {
    ...readRecentActivity(account.db, now),
    category: getSuggestedCategory(now.getHours(), profile),
    intentions: profile.intentions,
  });
  return suggestion?.meditation.id ?? null;
}
