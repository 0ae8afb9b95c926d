import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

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
