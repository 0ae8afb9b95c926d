import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod";
import { defineSetting } from "../setting";
import { timestampSchema } from "../timestamp";
import { productIdSchema } from "./product";

const CACHE_DURATION_MS = millisecondsInDay;

const entitlementSchema = z.object({
  active: z.boolean(),
  productId: productIdSchema.nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  lastCheckedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type StoreEntitlement = Omit<Entitlement, "lastCheckedAt">;

/** "unconfirmed" is a subscription whose cache has expired. It has the free limits. */
export type PlanStatus = "free" | "active" | "unconfirmed";

export const NO_ENTITLEMENT: StoreEntitlement = {
  active: false,
  productId: null,
  expiresAt: null,
};

export const entitlementSetting = defineSetting({
  key: "entitlement",
  schema: entitlementSchema.nullable(),
  defaultValue: null,
});

/** While it retries a renewal payment, a store reports a plan as active after `expiresAt`. */
export function isInGracePeriod({ expiresAt, lastCheckedAt }: Entitlement): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.parse(lastCheckedAt);
}

/** The time, in epoch milliseconds, at which the store has to confirm `entitlement` again. */
export function getCacheExpiryTime(entitlement: Entitlement): number {
  const { expiresAt, lastCheckedAt } = entitlement;
  const maxExpiryTime = Date.parse(lastCheckedAt) + CACHE_DURATION_MS;
  if (expiresAt === null || isInGracePeriod(entitlement)) return maxExpiryTime;
  return Math.min(maxExpiryTime, Date.parse(expiresAt));
}

export function getPlanStatus(entitlement: Entitlement | null, now: Date): PlanStatus {
  if (!entitlement?.active) return "free";
  // The lower bound keeps a clock that was moved far back from extending the cache.
  const earliestTime = Date.parse(entitlement.lastCheckedAt) - CACHE_DURATION_MS;
  const time = now.getTime();
  const isCacheValid = earliestTime < time && time < getCacheExpiryTime(entitlement);
  return isCacheValid ? "active" : "unconfirmed";
}
