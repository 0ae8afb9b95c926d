import fc from "fast-check";
import { isLockDue } from "../../../domain/passcode/lockTimeout";
import { getRetryDelayMs } from "../../../domain/passcode/passcode";

const SUSPENDED_AT = { wallMs: 0, monotonicMs: 0 };

describe("isLockDue", () => {
  it("is true after a minute on the monotonic clock, whatever the wall clock reads", () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 60_000 }), (wallMs, monotonicMs) => {
        expect(isLockDue(SUSPENDED_AT, { wallMs, monotonicMs })).toBe(true);
      }),
    );
  });

  it("is false while both clocks read less than a minute", () => {
    fc.assert(
      fc.property(fc.nat(59_999), (elapsedMs) => {
        expect(
          isLockDue(SUSPENDED_AT, { wallMs: elapsedMs, monotonicMs: elapsedMs }),
        ).toBe(false);
      }),
    );
  });

  it("is true after a minute of device sleep", () => {
    expect(isLockDue(SUSPENDED_AT, { wallMs: 60_000, monotonicMs: 500 })).toBe(true);
  });

  it("is true when the wall clock was set back", () => {
    expect(isLockDue(SUSPENDED_AT, { wallMs: 5000, monotonicMs: 20_000 })).toBe(true);
  });
});

describe("getRetryDelayMs", () => {
  it.each([
    [4, 0],
    [5, 30],
    [6, 60],
    [7, 300],
    [8, 900],
    [9, 3600],
    [500, 3600],
  ])("after %i failures is %i seconds", (failureCount, expectedSec) => {
    expect(getRetryDelayMs(failureCount)).toBe(expectedSec * 1000);
  });
});
