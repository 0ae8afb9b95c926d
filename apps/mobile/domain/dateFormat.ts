import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

const RELATIVE_DAY_LABELS = ["Today", "Yesterday"];
const YEAR_OMITTED_DAY_COUNT = 180;

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  /** Null when the device has no such setting. The language then decides. */
  uses24HourClock: boolean | null;
}

const DATE_STYLES = {
  weekday: { weekday: "short" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  longWeekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  shortMonth: { month: "short" },
  month: { month: "long" },
  monthYear: { month: "long", year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  date: Date,
  style: keyof typeof DATE_STYLES,
  locale: DeviceLocale,
): string {
  return date.toLocaleDateString(locale.languageTag, DATE_STYLES[style]);
}

/** Returns "Today" or "Yesterday", a recent `date` in `recentStyle`, or an older one with its year. */
export function formatRelativeDay(
  date: Date,
  now: Date,
  recentStyle: keyof typeof DATE_STYLES,
  locale: DeviceLocale,
): string {
  const ageDays = differenceInCalendarDays(now, date);
  const style = ageDays < YEAR_OMITTED_DAY_COUNT ? recentStyle : "dayMonthYear";
  return RELATIVE_DAY_LABELS[ageDays] ?? formatDate(date, style, locale);
}

export function formatClockTime(date: Date, locale: DeviceLocale): string {
  const hourCycle = locale.uses24HourClock ? "h23" : "h12";
  return date.toLocaleTimeString(locale.languageTag, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: locale.uses24HourClock === null ? undefined : hourCycle,
  });
}

/** Formats a number of seconds as `m:ss`. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const seconds = String(wholeSeconds % 60).padStart(2, "0");
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}
