import { type ClockReading, isLockDue } from "../../domain/passcode/lockTimeout";
import { subscribeToDevice } from "../deviceEvents";
import type { Account } from "../runtime";
import { applyPasscodeRecord } from "./passcode";
import { loadPasscode } from "./passcodeStorage";

/** An account that has a passcode always opens locked. */
export async function startPasscodeLock(account: Account): Promise<void> {
  startLockTimeout(account);

  const record = await loadPasscode(account.runtime, account.userId);
  if (!record) return;
  applyPasscodeRecord(account, record);
  account.stores.passcode.setState({ isLocked: true });
}

/** The caller has verified the passcode or the account password. */
export function unlockApp(account: Account): void {
  account.stores.passcode.setState({ isLocked: false });
}

function hasPasscode(account: Account): boolean {
  return account.stores.passcode.getState().record !== null;
}

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

function startLockTimeout(account: Account): void {
  let suspendedAt: ClockReading | null = null;
  subscribeToDevice(account, ({ lifecycleState }) => {
    if (lifecycleState !== "active") {
      suspendedAt ??= readClocks();
      return;
    }
    if (suspendedAt && hasPasscode(account) && isLockDue(suspendedAt, readClocks())) {
      account.stores.passcode.setState({ isLocked: true });
    }
    suspendedAt = null;
  });
}
