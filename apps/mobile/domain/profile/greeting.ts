import type { TimeOfDay } from "@stillmere/shared/api";
import { getSuggestedCategory, getTimeOfDay } from "./dailyRhythm";
import type { ProfilePreferences } from "./profile";

const SALUTATIONS: Record<TimeOfDay, string> = {
  morning: "Good morning",
  afternoon: "Good afternoon",
  evening: "Good evening",
  night: "A quiet hour",
};

export function formatGreeting(hour: number, preferences: ProfilePreferences): string {
  const salutation =
    getSuggestedCategory(hour, preferences) === "sleep"
      ? "Time to rest"
      : SALUTATIONS[getTimeOfDay(hour)];
  return preferences.displayName
    ? `${salutation}, ${preferences.displayName}`
    : salutation;
}
