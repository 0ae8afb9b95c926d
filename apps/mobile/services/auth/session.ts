import type { AuthSession } from "@stillmere/shared/api";
import { openAccount } from "../account/openAccount";
import { runInBackground } from "../errorReporting";
import { closeSupportSheet } from "../overlays";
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

  const credentials = await saveCredentials(runtime, session);
  runtime.stores.session.setState({ account: await openAccount(runtime, credentials) });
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
