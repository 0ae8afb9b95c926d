import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { type DeviceLocale, formatDate } from "../dateFormat";

/** An older date is shown with its year. */
const RECENT_DAY_COUNT = 180;

/** Both ends are inclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Returns the local start of that day. `new Date(calendarDate)` would be midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatDreamDate(
  dreamDate: string,
  now: Date,
  locale: DeviceLocale,
): string {
  const date = parseCalendarDate(dreamDate);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return "Today";
  if (ageInDays === 1) return "Yesterday";
  return formatDate(
    date,
    ageInDays > RECENT_DAY_COUNT ? "dayMonthYear" : "weekdayDayMonth",
    locale,
  );
}

export function formatDreamMonth(
  dreamDate: string,
  now: Date,
  locale: DeviceLocale,
): string {
  const date = parseCalendarDate(dreamDate);
  return formatDate(date, isSameYear(date, now) ? "month" : "monthYear", locale);
}
