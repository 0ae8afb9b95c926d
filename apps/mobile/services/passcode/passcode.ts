import { getRetryDelayMs, type PasscodeRecord } from "../../domain/passcode/passcode";
import { reportError } from "../errorReporting";
import { showToast } from "../overlays";
import type { Account } from "../runtime";
import { removePasscode, savePasscode } from "./passcodeStorage";

const SALT_BYTE_COUNT = 16;

/**
 * Makes `record` current and starts its retry delay. The delay runs on the monotonic clock and
 * restarts at launch, so neither setting the clock nor relaunching shortens it.
 */
export function applyPasscodeRecord(account: Account, record: PasscodeRecord): void {
  const retryAtMs = performance.now() + getRetryDelayMs(record.failureCount);
  account.stores.passcode.setState({ record, retryAtMs });
}

export function getRemainingRetryDelaySec(account: Account): number {
  const { retryAtMs } = account.stores.passcode.getState();
  return Math.max(0, Math.ceil((retryAtMs - performance.now()) / 1000));
}

export async function setPasscode(account: Account, passcode: string): Promise<void> {
  const salt = account.runtime.dependencies.cryptography.createRandomHex(SALT_BYTE_COUNT);
  const hash = await hashPasscode(account, salt, passcode);
  const record = { salt, hash, failureCount: 0 };
  await savePasscode(account.runtime, account.userId, record);
  applyPasscodeRecord(account, record);
  showToast(account.runtime, "Passcode saved");
}

/** The caller has verified the passcode or the account password. */
export async function disablePasscode(account: Account): Promise<void> {
  await removePasscode(account.runtime, account.userId);
  account.stores.passcode.setState(account.stores.passcode.getInitialState());
  showToast(account.runtime, "Passcode turned off");
}

/** Returns whether `passcode` is correct. During a retry delay it always returns false. */
export async function verifyPasscode(
  account: Account,
  passcode: string,
): Promise<boolean> {
  const { record } = account.stores.passcode.getState();
  if (!record) throw new Error("verifyPasscode requires an account with a passcode");
  if (getRemainingRetryDelaySec(account) > 0) return false;

  const isCorrect = (await hashPasscode(account, record.salt, passcode)) === record.hash;
  const newRecord = { ...record, failureCount: isCorrect ? 0 : record.failureCount + 1 };
  applyPasscodeRecord(account, newRecord);
  // A full disk must not lock out a user who knows the passcode.
  await savePasscode(account.runtime, account.userId, newRecord).catch((error: unknown) =>
    reportError(account.runtime, error),
  );
  return isCorrect;
}

// No hash makes four digits costly to enumerate: secure storage and the retry delay protect them.
function hashPasscode(account: Account, salt: string, passcode: string): Promise<string> {
  return account.runtime.dependencies.cryptography.computeSha256(`${salt}:${passcode}`);
}
