import { isSameYear } from "date-fns/isSameYear";
import { parseCalendarDate } from "../calendarDate";
import { type DeviceLocale, formatDate, formatRelativeDay } from "../dateFormat";

export function formatDreamDate(
  dreamDate: string,
  now: Date,
  locale: DeviceLocale,
): string {
  return formatRelativeDay(parseCalendarDate(dreamDate), now, "weekdayDayMonth", locale);
}

export function formatDreamMonth(
  dreamDate: string,
  now: Date,
  locale: DeviceLocale,
): string {
  const date = parseCalendarDate(dreamDate);
  return formatDate(date, isSameYear(date, now) ? "month" : "monthYear", locale);
}
