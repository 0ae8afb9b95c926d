import { addDays } from "date-fns/addDays";
import fc from "fast-check";
import { refreshEntitlement } from "../../../services/billing/entitlement";
import { reserveQuota } from "../../../services/billing/quota";
import { phone } from "../../support/fixtures";
import { createTestAccount, relaunchAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

/** Tries to reserve more than the limit, and returns the reservations granted. */
function reserveRemainingQuota(kind = "message") {
  return Array.from({ length: 20 }, () => reserveQuota(account, kind)).filter(Boolean);
}

it("counts requests in flight against the limit", () => {
  expect(reserveRemainingQuota()).toHaveLength(10);
});

it.each([
  [["release"], 10],
  [["release", "release"], 10],
  [["release", "commit"], 10],
  [["commit"], 9],
  [["commit", "commit"], 9],
  [["commit", "release"], 9],
])("after the calls %j leaves %i messages", (methodNames, expectedCount) => {
  const reservation = reserveQuota(account, "message");

  methodNames.forEach((methodName) => reservation[methodName]());

  expect(reserveRemainingQuota()).toHaveLength(expectedCount);
});

it("grants exactly 10 messages a day in any order of requests and results", () => {
  const operationArbitrary = fc.constantFrom("reserve", "reserve", "commit", "release");
  fc.assert(
    fc.property(
      fc.array(operationArbitrary, { maxLength: 80, size: "max" }),
      (operations) => {
        jest.setSystemTime(addDays(new Date(), 1));
        const inFlight = [];
        let committedCount = 0;

        for (const operation of operations) {
          const reservation =
            operation === "reserve" ? reserveQuota(account, "message") : inFlight.shift();
          if (!reservation) continue;
          if (operation === "reserve") inFlight.push(reservation);
          else reservation[operation]();
          if (operation === "commit") committedCount++;
        }
        inFlight.push(...reserveRemainingQuota());
        inFlight.forEach((reservation) => reservation.release());

        expect(committedCount + inFlight.length).toBe(10);
      },
    ),
  );
});

it("counts messages and interpretations separately", () => {
  reserveQuota(account, "interpretation").commit();

  expect(reserveRemainingQuota()).toHaveLength(10);
});

it("keeps the count across a relaunch", async () => {
  reserveQuota(account, "interpretation").commit();

  const relaunchedAccount = await relaunchAccount();

  expect(reserveQuota(relaunchedAccount, "interpretation")).toBeNull();
});

it.each([
  ["message", 10],
  ["interpretation", 1],
])("does not count Sunday's %s request against Monday", (kind, expectedCount) => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));
  const reservation = reserveQuota(account, kind);

  jest.setSystemTime(new Date(2027, 0, 11));
  reservation.commit();

  expect(reserveRemainingQuota(kind)).toHaveLength(expectedCount);
});

it("does not limit a subscriber", async () => {
  phone.billing.grantSubscription();

  await refreshEntitlement(account);

  expect(reserveRemainingQuota()).toHaveLength(20);
});
