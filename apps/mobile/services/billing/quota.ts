import {
  getCurrentCounter,
  getRemainingCount,
  QUOTA_KINDS,
  type QuotaKind,
  USAGE_SETTINGS,
  type UsageCounter,
} from "../../domain/billing/quota";
import { runInBackground } from "../errorReporting";
import type { Account } from "../runtime";
import { isSubscriber } from "./entitlement";

/** Only the first call of either method has an effect. */
export interface QuotaReservation {
  /** Counts the request, after its successful reply. */
  commit(): void;
  release(): void;
}

const UNLIMITED_RESERVATION: QuotaReservation = {
  commit: () => undefined,
  release: () => undefined,
};

/** Holds one unit of quota for a request. Returns null at the limit. */
export function reserveQuota(account: Account, kind: QuotaKind): QuotaReservation | null {
  if (isSubscriber(account)) return UNLIMITED_RESERVATION;

  const remainingCount = getRemainingCount(kind, loadCounter(account, kind), new Date());
  const { reservedCounts } = account.stores.subscription.getState();
  if (reservedCounts[kind] >= remainingCount) return null;

  let isReserved = true;
  changeReservedCount(account, kind, 1);

  function release(): void {
    if (isReserved) changeReservedCount(account, kind, -1);
    isReserved = false;
  }

  function commit(): void {
    if (isReserved) incrementCounter(account, kind);
    release();
  }

  return { commit, release };
}

/** Persists when the clock fell behind a counter, which starts the wait for its next period. */
export function recordClockRollback(account: Account, now: Date): void {
  for (const kind of QUOTA_KINDS) {
    const storedCounter = loadCounter(account, kind);
    const counter = getCurrentCounter(kind, storedCounter, now);
    if (storedCounter && counter.clockRollbackTime !== storedCounter.clockRollbackTime) {
      saveCounter(account, kind, counter);
    }
  }
}

function incrementCounter(account: Account, kind: QuotaKind): void {
  const counter = getCurrentCounter(kind, loadCounter(account, kind), new Date());
  saveCounter(account, kind, { ...counter, usedCount: counter.usedCount + 1 });
}

function loadCounter(account: Account, kind: QuotaKind): UsageCounter | null {
  return account.settings.get(USAGE_SETTINGS[kind]);
}

function saveCounter(account: Account, kind: QuotaKind, counter: UsageCounter): void {
  runInBackground(account.runtime, account.settings.set(USAGE_SETTINGS[kind], counter));
}

function changeReservedCount(account: Account, kind: QuotaKind, delta: number): void {
  account.stores.subscription.setState(({ reservedCounts }) => ({
    reservedCounts: { ...reservedCounts, [kind]: reservedCounts[kind] + delta },
  }));
}
