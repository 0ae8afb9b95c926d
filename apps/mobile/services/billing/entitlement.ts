import {
  entitlementSetting,
  getCacheExpiryTime,
  getPlanStatus,
  type StoreEntitlement,
} from "../../domain/billing/entitlement";
import { waitWithTimeout } from "../../lib/timeout";
import { isDeviceOnline, subscribeToResume } from "../deviceEvents";
import { reportError, runInBackground } from "../errorReporting";
import type { Account } from "../runtime";

export const STORE_QUERY_TIMEOUT_MS = 15_000;

export function isSubscriber(account: Account): boolean {
  return getPlanStatus(account.settings.get(entitlementSetting), new Date()) === "active";
}

/** Caches `entitlement`, and discards the result of any older check in flight. */
export function saveEntitlement(account: Account, entitlement: StoreEntitlement): void {
  if (account.signal.aborted) return;
  const checkedEntitlement = { ...entitlement, lastCheckedAt: new Date().toISOString() };
  runInBackground(
    account.runtime,
    account.settings.set(entitlementSetting, checkedEntitlement),
  );
  account.stores.subscription.setState({ currentCheckId: null });
}

/** Asks the store for the entitlement. After a failure, the cached one stays in use. */
export async function refreshEntitlement(account: Account): Promise<void> {
  const { runtime, stores } = account;
  const checkId = Symbol();
  const isCurrent = (): boolean =>
    stores.subscription.getState().currentCheckId === checkId;

  stores.subscription.setState({ currentCheckId: checkId });
  try {
    const request = runtime.dependencies.billing.getEntitlement();
    const entitlement = await waitWithTimeout(request, STORE_QUERY_TIMEOUT_MS);
    if (isCurrent()) saveEntitlement(account, entitlement);
  } catch (error) {
    if (isCurrent()) stores.subscription.setState({ currentCheckId: null });
    if (isDeviceOnline(runtime)) reportError(runtime, error);
  }
}

/** Checks the entitlement now, on each resume, and when its cache expires. */
export function startEntitlementChecks(account: Account): void {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function updatePlanStatus(): void {
    const entitlement = account.settings.get(entitlementSetting);
    const planStatus = getPlanStatus(entitlement, new Date());
    account.stores.subscription.setState({ planStatus });
    clearTimeout(expiryTimer);
    if (entitlement && planStatus === "active") {
      expiryTimer = setTimeout(
        checkEntitlement,
        getCacheExpiryTime(entitlement) - Date.now(),
      );
    }
  }

  function checkEntitlement(): void {
    updatePlanStatus();
    void refreshEntitlement(account);
  }

  const unsubscribe = account.settings.store.subscribe(updatePlanStatus);
  account.signal.addEventListener("abort", () => {
    unsubscribe();
    clearTimeout(expiryTimer);
  });
  subscribeToResume(account, checkEntitlement);
  checkEntitlement();
}
