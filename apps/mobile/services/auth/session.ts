import type { AuthSession } from "@stillmere/shared/api";
import { createCredentials, type Credentials } from "../../domain/credentials";
import { openAccount } from "../account/openAccount";
import { reportError, runInBackground } from "../errorReporting";
import { closeSupportSheet } from "../overlays";
import { unlockApp } from "../passcode/passcodeLock";
import type { Account, AppRuntime } from "../runtime";
import { replaceAccessToken } from "./accessToken";
import { removeCredentials, saveCredentials } from "./credentialStorage";

/** Takes the result of a sign-in. If that account is already open, only its token changes. */
export async function startSession(
  runtime: AppRuntime,
  session: AuthSession,
): Promise<void> {
  const currentAccount = runtime.stores.session.getState().account;
  if (currentAccount?.userId === session.userId) {
    await replaceAccessToken(currentAccount, session);
    return;
  }
  if (currentAccount) await endSession(currentAccount);
  await openNewSession(runtime, createCredentials(session));
}

/**
 * Saves `credentials` only after the account has opened. On a full disk, Android's secure storage
 * keeps a new database key in memory and reports no error. This later write persists both.
 */
export async function openNewSession(
  runtime: AppRuntime,
  credentials: Credentials,
): Promise<void> {
  const sessionStore = runtime.stores.session;
  let account: Account | null = null;
  try {
    account = await openAccount(runtime, credentials);
    await saveCredentials(runtime, credentials);
    unlockApp(account);
    sessionStore.setState({ status: "ready", account, unsavedCredentials: null });
  } catch (error) {
    reportError(runtime, error);
    sessionStore.setState({ status: "failed", unsavedCredentials: credentials });
    await account?.close();
  }
}

/** Closes the account on this phone. Its database, key and settings stay. */
export async function endSession(account: Account): Promise<void> {
  await removeCredentials(account.runtime);
  closeSupportSheet(account.runtime);
  account.runtime.stores.session.setState({ account: null });
  await account.close();
}

/** Signs out at once, also offline. The server revokes the token if it can be reached. */
export async function signOut(account: Account): Promise<void> {
  runInBackground(account.runtime, account.api.signOut());
  await endSession(account);
}
