import { createStore, type StoreApi } from "zustand/vanilla";
import type { PlanStatus } from "../domain/billing/entitlement";
import type { QuotaKind } from "../domain/billing/quota";

export interface SubscriptionState {
  planStatus: PlanStatus;
  /** Identifies the entitlement check in flight. Any other check's result is stale. */
  currentCheckId: symbol | null;
  /** The free requests in flight, which count against a limit until they end. */
  reservedCounts: Record<QuotaKind, number>;
  /** The action that opened the paywall. */
  blockedAction: (() => void) | null;
}

export function createSubscriptionStore(): StoreApi<SubscriptionState> {
  return createStore<SubscriptionState>(() => ({
    planStatus: "free",
    currentCheckId: null,
    reservedCounts: { message: 0, interpretation: 0 },
    blockedAction: null,
  }));
}
