import { millisecondsInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import {
  type DeviceLocale,
  formatClockTime,
  formatDate,
  formatRelativeDay,
} from "../dateFormat";

const SEPARATOR_GAP_MS = millisecondsInHour;
const AI_REMINDER_INTERVAL_MS = 3 * millisecondsInHour;
const RECENT_DAY_COUNT = 7;

export function isTimeSeparatorDue(
  timestamp: string,
  previousTimestamp: string,
): boolean {
  return (
    Date.parse(timestamp) - Date.parse(previousTimestamp) >= SEPARATOR_GAP_MS ||
    differenceInCalendarDays(timestamp, previousTimestamp) !== 0
  );
}

/** True for the first message in each three-hour interval after the conversation's first. */
export function isAiReminderDue(
  timestamp: string,
  previousTimestamp: string,
  conversationTimestamp: string,
): boolean {
  const getIntervalIndex = (time: string): number =>
    Math.trunc(
      (Date.parse(time) - Date.parse(conversationTimestamp)) / AI_REMINDER_INTERVAL_MS,
    );
  return getIntervalIndex(timestamp) > getIntervalIndex(previousTimestamp);
}

export function formatSeparatorTime(date: Date, now: Date, locale: DeviceLocale): string {
  const day = formatRelativeDay(date, now, "dayMonth", locale);
  return `${day}, ${formatClockTime(date, locale)}`;
}

export function formatLastMessageTime(
  date: Date,
  now: Date,
  locale: DeviceLocale,
): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return formatClockTime(date, locale);
  if (ageDays < RECENT_DAY_COUNT) return formatDate(date, "weekday", locale);
  return formatRelativeDay(date, now, "dayMonth", locale);
}

export function getRecencyTitle(date: Date, now: Date): string {
  return differenceInCalendarDays(now, date) < RECENT_DAY_COUNT ? "This week" : "Earlier";
}
