import { type ClockReading, isLockDue } from "../../domain/passcode/lockTimeout";
import { subscribeToDevice } from "../deviceEvents";
import type { Account } from "../runtime";
import { applyPasscodeRecord } from "./passcode";
import { loadPasscode } from "./passcodeStorage";

export async function startPasscodeLock(account: Account): Promise<void> {
  startLockTimeout(account);

  const record = await loadPasscode(account.runtime, account.userId);
  if (!record) return;
  applyPasscodeRecord(account, record);
  // Once the app is ready, only a sign-in with the password opens an account.
  const isLaunching = account.runtime.stores.session.getState().status !== "ready";
  account.stores.passcode.setState({ isLocked: isLaunching });
}

/** The caller has verified the passcode. */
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
  let leftAt: ClockReading | null = null;
  subscribeToDevice(account, ({ lifecycleState }) => {
    if (lifecycleState !== "active") {
      leftAt ??= readClocks();
      return;
    }
    if (leftAt && hasPasscode(account) && isLockDue(leftAt, readClocks())) {
      account.stores.passcode.setState({ isLocked: true });
    }
    leftAt = null;
  });
}
