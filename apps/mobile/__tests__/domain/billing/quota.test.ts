import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";
import {
  FREE_LIMITS,
  getCurrentCounter,
  getRemainingCount,
  QUOTA_KINDS,
} from "../../../domain/billing/quota";

const kindArbitrary = fc.constantFrom(...QUOTA_KINDS);
const timeArbitrary = fc.date({
  min: new Date(2020, 0),
  max: new Date(2040, 0),
  noInvalidDate: true,
});

function createExhaustedCounter(kind, now) {
  return { ...getCurrentCounter(kind, null, now), usedCount: FREE_LIMITS[kind] };
}

describe("periods", () => {
  it.each([
    ["message", "2027-01-08T00:00", "2027-01-08T23:59", 0],
    ["message", "2027-01-08T23:59", "2027-01-09T00:00", 10],
    ["interpretation", "2026-12-28T00:00", "2027-01-01T12:00", 0],
    ["interpretation", "2027-01-01T12:00", "2027-01-03T23:59", 0],
    ["interpretation", "2027-01-01T12:00", "2027-01-04T00:00", 1],
  ])(
    "%s quota exhausted at %s has, at %s, %i left",
    (kind, usedAt, now, expectedCount) => {
      const counter = createExhaustedCounter(kind, new Date(usedAt));

      const remainingCount = getRemainingCount(kind, counter, new Date(now));

      expect(remainingCount).toBe(expectedCount);
    },
  );

  it("counts 2027-01-01 in 2026-W53", () => {
    const counter = getCurrentCounter("interpretation", null, new Date(2027, 0, 1));

    expect(counter.periodStart).toBe("2026-12-28");
  });
});

describe("clock changes", () => {
  it("never refills while the clock keeps moving back", () => {
    const stepsArbitrary = fc.array(fc.nat(1_000_000), { minLength: 1 });
    fc.assert(
      fc.property(
        kindArbitrary,
        timeArbitrary,
        stepsArbitrary,
        (kind, start, stepsInMinutes) => {
          let now = start;
          let counter = createExhaustedCounter(kind, now);

          for (const minutes of stepsInMinutes) {
            now = addMinutes(now, -minutes);
            counter = getCurrentCounter(kind, counter, now);
          }

          expect(getRemainingCount(kind, counter, now)).toBe(0);
        },
      ),
    );
  });

  it("never refills when the clock moves back and is then corrected", () => {
    fc.assert(
      fc.property(kindArbitrary, timeArbitrary, fc.nat(1000), (kind, now, dayCount) => {
        const exhaustedCounter = createExhaustedCounter(kind, now);

        const counter = getCurrentCounter(
          kind,
          exhaustedCounter,
          addDays(now, -dayCount),
        );

        expect(getRemainingCount(kind, counter, now)).toBe(0);
      }),
    );
  });

  it("never refills while local time repeats after a move to an earlier time zone", () => {
    const offsetArbitrary = fc.integer({ min: 1, max: 24 });
    fc.assert(
      fc.property(
        kindArbitrary,
        timeArbitrary,
        offsetArbitrary,
        (kind, now, offsetHours) => {
          let counter = createExhaustedCounter(kind, now);

          for (let hours = -offsetHours; hours <= 0; hours++) {
            counter = getCurrentCounter(kind, counter, addMinutes(now, hours * 60));
          }

          expect(getRemainingCount(kind, counter, now)).toBe(0);
        },
      ),
    );
  });

  it.each([
    ["message", 23, 0],
    ["message", 24, 10],
    ["interpretation", 167, 0],
    ["interpretation", 168, 1],
  ])(
    "%s quota exhausted years ahead has, %i hours after the correction, %i left",
    (kind, hours, expectedCount) => {
      const correctedAt = new Date(2027, 0, 8, 9);
      const futureCounter = createExhaustedCounter(kind, new Date(2037, 0, 8));
      const counter = getCurrentCounter(kind, futureCounter, correctedAt);

      const remainingCount = getRemainingCount(
        kind,
        counter,
        addMinutes(correctedAt, hours * 60),
      );

      expect(remainingCount).toBe(expectedCount);
    },
  );
});
