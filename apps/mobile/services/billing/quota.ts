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

  const now = new Date();
  const counter = getCurrentCounter(kind, loadCounter(account, kind), now);
  const { reservedCounts } = account.stores.subscription.getState();
  if (reservedCounts[kind] >= getRemainingCount(kind, counter, now)) return null;

  let isReserved = true;
  changeReservedCount(account, kind, 1);

  function release(): void {
    if (isReserved) changeReservedCount(account, kind, -1);
    isReserved = false;
  }

  function commit(): void {
    if (isReserved) incrementCounter(account, kind, counter.periodStart);
    release();
  }

  return { commit, release };
}

/** Persists each counter's `clockRollbackTime` when `now` changes it. */
export function recordClockRollback(account: Account, now: Date): void {
  for (const kind of QUOTA_KINDS) {
    const storedCounter = loadCounter(account, kind);
    const counter = getCurrentCounter(kind, storedCounter, now);
    if (storedCounter && counter.clockRollbackTime !== storedCounter.clockRollbackTime) {
      saveCounter(account, kind, counter);
    }
  }
}

/** A request belongs to the period in which it started, and uses nothing of a later one. */
function incrementCounter(account: Account, kind: QuotaKind, periodStart: string): void {
  const counter = getCurrentCounter(kind, loadCounter(account, kind), new Date());
  if (counter.periodStart > periodStart) return;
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
