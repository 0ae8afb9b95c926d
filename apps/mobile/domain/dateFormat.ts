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
