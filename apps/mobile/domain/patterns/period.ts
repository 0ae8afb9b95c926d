import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";
import type { TimeRange } from "../calendarDate";

export const PERIODS = ["week", "month", "year"] as const;

export type Period = (typeof PERIODS)[number];

export const PERIOD_LABELS: Record<Period, string> = {
  week: "Week",
  month: "Month",
  year: "Year",
};

const PERIOD_LENGTHS = {
  week: { unit: "day", count: 7 },
  month: { unit: "day", count: 30 },
  year: { unit: "month", count: 12 },
} as const;

export function describePeriod(period: Period): string {
  const { unit, count } = PERIOD_LENGTHS[period];
  return `the last ${count} ${unit}s`;
}

/** Returns the whole local days of `period`, of which today is the last. */
export function getPeriodRange(period: Period, now: Date): TimeRange {
  const { unit, count } = PERIOD_LENGTHS[period];
  const start =
    unit === "day"
      ? startOfDay(subDays(now, count - 1))
      : startOfMonth(subMonths(now, count - 1));
  return { start, end: endOfDay(now) };
}

export interface Sample {
  time: Date;
  value: number;
}

export interface Bucket {
  start: Date;
  sampleCount: number;
  total: number;
}

/** Sums `samples`, which lie in the period's range, by local day, or by month for a year. */
export function bucketSamples(samples: Sample[], period: Period, now: Date): Bucket[] {
  const listStarts =
    PERIOD_LENGTHS[period].unit === "day" ? eachDayOfInterval : eachMonthOfInterval;
  const buckets = listStarts(getPeriodRange(period, now)).map((start) => ({
    start,
    sampleCount: 0,
    total: 0,
  }));
  for (const { time, value } of samples) {
    const bucket = buckets.findLast(({ start }) => start.getTime() <= time.getTime());
    if (!bucket) continue;
    bucket.sampleCount += 1;
    bucket.total += value;
  }
  return buckets;
}

export function sumBuckets(buckets: Bucket[], field: "sampleCount" | "total"): number {
  return buckets.reduce((sum, bucket) => sum + bucket[field], 0);
}
