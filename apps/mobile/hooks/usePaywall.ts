import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused, useRouter } from "expo-router";
import { useCallback, useEffect, useEffectEvent } from "react";
import { useAccount } from "../context/AccountContext";
import type { Product } from "../domain/billing/product";
import {
  type CheckoutOutcome,
  type CheckoutRequest,
  listProducts,
  runCheckout,
  settleBlockedAction,
} from "../services/billing/purchases";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import { useGoBack } from "./useBackNavigation";
import { useIsOnline } from "./useDevice";
import { useShowToast } from "./useOverlays";

/** `onSubscribed` runs after a purchase or restore, once the paywall has closed. */
export function useOpenPaywall(): (onSubscribed?: () => void) => void {
  const router = useRouter();
  const store = useAccount().stores.subscription;
  return useCallback(
    (onSubscribed) => {
      store.setState({ blockedAction: onSubscribed ?? null });
      router.navigate("/paywall");
    },
    [router, store],
  );
}

/** Settles the blocked action on unmount, which also covers the back gesture. */
export function useSettleBlockedAction(): void {
  const account = useAccount();
  useEffect(() => () => settleBlockedAction(account), [account]);
}

export function useProducts(): UseQueryResult<Product[]> {
  const account = useAccount();
  return useQuery({
    queryKey: ["products"],
    queryFn: () => listProducts(account),
    enabled: useIsOnline(),
    // Each visit shows the store's current prices.
    gcTime: 0,
  });
}

/** Buys or restores a plan, and closes the paywall after a success. */
export function useCheckout(): Mutation<CheckoutRequest, CheckoutOutcome> {
  const goBack = useGoBack();
  const showToast = useShowToast();
  const checkout = useAccountMutation(runCheckout, { showsErrorInline: true });
  // Without focus, going back would close the Terms screen instead of the paywall.
  const shouldClose = useIsFocused() && checkout.data === "subscribed";

  const closePaywall = useEffectEvent(() => {
    showToast("Stillmere Unlimited is active.");
    goBack();
  });
  useEffect(() => {
    if (shouldClose) closePaywall();
  }, [shouldClose]);

  return checkout;
}
