import type { StoreEntitlement } from "../../domain/billing/entitlement";
import {
  type Product,
  type ProductId,
  sortByMonthlyPrice,
} from "../../domain/billing/product";
import { waitWithTimeout } from "../../lib/timeout";
import type { Account } from "../runtime";
import { isSubscriber, saveEntitlement, STORE_QUERY_TIMEOUT_MS } from "./entitlement";

/** Allows for the store's own sign-in and payment dialogs. */
const CHECKOUT_TIMEOUT_MS = 60_000;

export type CheckoutRequest =
  { type: "purchase"; productId: ProductId } | { type: "restore" };

export type CheckoutOutcome =
  "subscribed" | "cancelled" | "awaiting_approval" | "nothing_to_restore";

/** Returns the store's products, best value first. */
export async function listProducts(account: Account): Promise<Product[]> {
  const request = account.runtime.dependencies.billing.getProducts();
  return sortByMonthlyPrice(await waitWithTimeout(request, STORE_QUERY_TIMEOUT_MS));
}

/** Buys or restores a plan. A result that arrives after the timeout is still saved. */
export function runCheckout(
  account: Account,
  request: CheckoutRequest,
): Promise<CheckoutOutcome> {
  return waitWithTimeout(sendCheckoutRequest(account, request), CHECKOUT_TIMEOUT_MS);
}

async function sendCheckoutRequest(
  account: Account,
  request: CheckoutRequest,
): Promise<CheckoutOutcome> {
  const { billing } = account.runtime.dependencies;
  const isPurchase = request.type === "purchase";
  const entitlement: StoreEntitlement | null = isPurchase
    ? await billing.purchase(request.productId)
    : await billing.restore();
  if (!entitlement) return "cancelled";

  saveEntitlement(account, entitlement);
  if (entitlement.active) return "subscribed";
  return isPurchase ? "awaiting_approval" : "nothing_to_restore";
}

/** Runs the action that opened the paywall if the user subscribed, and discards it otherwise. */
export function settleBlockedAction(account: Account): void {
  const { blockedAction } = account.stores.subscription.getState();
  account.stores.subscription.setState({ blockedAction: null });
  if (!account.signal.aborted && isSubscriber(account)) blockedAction?.();
}
