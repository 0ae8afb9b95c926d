import fc from "fast-check";
import { plotMoods } from "../../../domain/patterns/chartGeometry";
import { bucketSamples, getPeriodRange } from "../../../domain/patterns/period";

const dateArbitrary = fc.date({
  min: new Date(2020, 0),
  max: new Date(2040, 0),
  noInvalidDate: true,
});

describe.each([
  ["week", 7],
  ["month", 30],
  ["year", 12],
] as const)("the %s", (period, expectedBucketCount) => {
  it(`has ${expectedBucketCount} buckets on any date`, () => {
    fc.assert(
      fc.property(dateArbitrary, (now) => {
        expect(bucketSamples([], period, now)).toHaveLength(expectedBucketCount);
      }),
    );
  });

  it("puts the ends of its range in the first and last buckets", () => {
    fc.assert(
      fc.property(dateArbitrary, (now) => {
        const { start, end } = getPeriodRange(period, now);
        const samples = [
          { time: start, value: 2 },
          { time: end, value: 3 },
        ];

        const buckets = bucketSamples(samples, period, now);

        expect([buckets[0].total, buckets.at(-1).total]).toEqual([2, 3]);
      }),
    );
  });
});

it("plots each day's mean mood and skips days without a tag", () => {
  const now = new Date(2027, 0, 8);
  const samples = [
    { time: new Date(2027, 0, 2), value: 1 },
    { time: now, value: 3 },
    { time: now, value: 5 },
  ];

  const points = plotMoods(bucketSamples(samples, "week", now), {
    width: 70,
    top: 0,
    bottom: 100,
  });

  expect(points).toEqual([
    { x: 5, y: 100 },
    { x: 65, y: 25 },
  ]);
});
