import { addHours } from "date-fns/addHours";
import { getPlanStatus } from "../../../domain/billing/entitlement";

const CHECK_TIME = new Date("2027-01-08T09:00:00Z");

describe("getPlanStatus", () => {
  it.each([
    ["active", "within 24 hours of the check", 720, 23.99],
    ["unconfirmed", "24 hours after the check", 720, 24],
    ["unconfirmed", "once the plan's expiry has passed", 2, 2],
    ["active", "during the store's grace period", -48, 1],
    ["active", "after a small clock correction", 720, -1],
    ["unconfirmed", "after the clock moved far back", 720, -240],
  ])("is %s %s", (expectedStatus, _condition, expiryHours, elapsedHours) => {
    const entitlement = {
      active: true,
      expiresAt: addHours(CHECK_TIME, expiryHours).toISOString(),
      lastCheckedAt: CHECK_TIME.toISOString(),
    };

    const status = getPlanStatus(entitlement, addHours(CHECK_TIME, elapsedHours));

    expect(status).toBe(expectedStatus);
  });
});
