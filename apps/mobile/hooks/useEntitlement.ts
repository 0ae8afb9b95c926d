import { Platform } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../context/AccountContext";
import type { PlanStatus } from "../domain/billing/entitlement";
import { refreshEntitlement } from "../services/billing/entitlement";
import { showToast } from "../services/overlays";
import { type Mutation, useAccountMutation } from "./useAccountMutation";

const SUBSCRIPTIONS_URL =
  Platform.OS === "android"
    ? "https://play.google.com/store/account/subscriptions"
    : "https://apps.apple.com/account/subscriptions";

export function usePlanStatus(): PlanStatus {
  return useStore(useAccount().stores.subscription, (state) => state.planStatus);
}

export function useIsSubscriber(): boolean {
  return usePlanStatus() === "active";
}

export function useIsCheckingEntitlement(): boolean {
  return useStore(
    useAccount().stores.subscription,
    (state) => state.currentCheckId !== null,
  );
}

export function useRefreshEntitlement(): Mutation {
  return useAccountMutation(async (account) => {
    await refreshEntitlement(account);
    if (account.stores.subscription.getState().planStatus === "unconfirmed")
      showToast(account.runtime, "Couldn't reach the store. Check your connection.");
  });
}

export function useOpenStoreSubscriptions(): Mutation {
  return useAccountMutation(async ({ runtime }) => {
    const isOpened = await runtime.dependencies.linkOpener.openUrl(SUBSCRIPTIONS_URL);
    if (!isOpened)
      showToast(runtime, "Open Subscriptions in your store account to manage your plan.");
  });
}
