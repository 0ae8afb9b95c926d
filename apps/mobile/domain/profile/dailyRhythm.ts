import type { MeditationCategory, TimeOfDay } from "@stillmere/shared/api";
import { type DeviceLocale, formatClockTime } from "../dateFormat";

const HOURS_PER_DAY = 24;
const MORNING_END_HOUR = 11;
const UNWIND_START_HOUR = 17;
const SLEEP_LEAD_HOURS = 1;
/** The length of morning or unwind for a rhythm that the fixed hours do not fit. */
const FALLBACK_DURATION_HOURS = 3;

export interface DailyRhythm {
  wakeHour: number;
  sleepHour: number;
}

export type SuggestedCategory = Exclude<MeditationCategory, "soundscape">;

/** Adds `hourCount` (-24 or more) to `hour`, wrapping at midnight. */
export function shiftHour(hour: number, hourCount: number): number {
  return (hour + hourCount + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/** Where periods overlap, sleep takes precedence over morning, and morning over unwind. */
export function getSuggestedCategory(
  hour: number,
  { wakeHour, sleepHour }: DailyRhythm,
): SuggestedCategory {
  // Each offset counts hours since `wakeHour`, so that no comparison crosses midnight.
  const offset = shiftHour(hour, -wakeHour);
  const sleepOffset = shiftHour(sleepHour, -wakeHour) - SLEEP_LEAD_HOURS;
  if (offset >= sleepOffset) return "sleep";

  const morningEndOffset =
    wakeHour < MORNING_END_HOUR ? MORNING_END_HOUR - wakeHour : FALLBACK_DURATION_HOURS;
  if (offset < morningEndOffset) return "morning";

  const fixedUnwindOffset = shiftHour(UNWIND_START_HOUR, -wakeHour);
  const unwindOffset =
    fixedUnwindOffset >= morningEndOffset && fixedUnwindOffset < sleepOffset
      ? fixedUnwindOffset
      : sleepOffset - FALLBACK_DURATION_HOURS;
  return offset >= unwindOffset ? "unwind" : "focus";
}

export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < UNWIND_START_HOUR ? "afternoon" : "evening";
}

export function formatHour(hour: number, locale: DeviceLocale): string {
  // A fixed date, because today may skip `hour` for daylight saving time.
  return formatClockTime(new Date(2001, 0, 10, hour), locale);
}
