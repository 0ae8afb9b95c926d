import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import * as z from "zod";
import { toCalendarDate } from "../calendarDate";
import { defineSetting, type Setting } from "../setting";

export const QUOTA_KINDS = ["message", "interpretation"] as const;

export type QuotaKind = (typeof QUOTA_KINDS)[number];

export const FREE_LIMITS: Record<QuotaKind, number> = { message: 10, interpretation: 1 };

const PERIODS: Record<QuotaKind, { getStart: (now: Date) => Date; durationMs: number }> =
  {
    message: { getStart: startOfDay, durationMs: millisecondsInDay },
    interpretation: { getStart: startOfISOWeek, durationMs: millisecondsInWeek },
  };

const usageCounterSchema = z.object({
  /** The local date on which the counted day or ISO week starts. */
  periodStart: z.iso.date(),
  usedCount: z.int().min(0),
  /** While the clock is before `periodStart`: the earliest epoch time that it has shown. */
  clockRollbackTime: z.number().nullable(),
});

export type UsageCounter = z.infer<typeof usageCounterSchema>;

function defineUsageSetting(key: string): Setting<UsageCounter | null> {
  return defineSetting({
    key,
    schema: usageCounterSchema.nullable(),
    defaultValue: null,
  });
}

export const USAGE_SETTINGS = {
  message: defineUsageSetting("messageUsage"),
  interpretation: defineUsageSetting("interpretationUsage"),
};

/**
 * Returns the counter that applies at `now`. A clock that moved back keeps the count. If it
 * then runs for a whole period and is still behind, the stored period came from a wrong
 * clock, and counting restarts.
 */
export function getCurrentCounter(
  kind: QuotaKind,
  counter: UsageCounter | null,
  now: Date,
): UsageCounter {
  const { getStart, durationMs } = PERIODS[kind];
  const periodStart = toCalendarDate(getStart(now));
  const emptyCounter = { periodStart, usedCount: 0, clockRollbackTime: null };

  if (!counter || periodStart > counter.periodStart) return emptyCounter;
  if (periodStart === counter.periodStart) return { ...counter, clockRollbackTime: null };

  const clockRollbackTime = Math.min(
    counter.clockRollbackTime ?? Infinity,
    now.getTime(),
  );
  const hasPeriodElapsed = now.getTime() - clockRollbackTime >= durationMs;
  return hasPeriodElapsed ? emptyCounter : { ...counter, clockRollbackTime };
}

export function getRemainingCount(
  kind: QuotaKind,
  counter: UsageCounter | null,
  now: Date,
): number {
  return Math.max(0, FREE_LIMITS[kind] - getCurrentCounter(kind, counter, now).usedCount);
}
