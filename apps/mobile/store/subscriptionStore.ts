import { createStore, type StoreApi } from "zustand/vanilla";

export type SubscriptionState = object;

export function createSubscriptionStore(): StoreApi<SubscriptionState> {
  return createStore<SubscriptionState>(() => ({}));
}
