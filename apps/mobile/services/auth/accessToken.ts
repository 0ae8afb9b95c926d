import type { AuthSession } from "@stillmere/shared/api";
import { createCredentials, isTokenRefreshDue } from "../../domain/credentials";
import { isTokenRejection } from "../../domain/requestError";
import type { Authorizer } from "../../lib/accountApi";
import type { AccountStores } from "../../store/accountStores";
import { subscribeToResume } from "../deviceEvents";
import { runInBackground } from "../errorReporting";
import type { Account } from "../runtime";
import { removeCredentials, saveCredentials } from "./credentialStorage";

export function createAuthorizer(authStore: AccountStores["auth"]): Authorizer {
  return async (request) => {
    const { accessToken } = authStore.getState().credentials;
    try {
      return await request({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      const isCurrentToken = accessToken === authStore.getState().credentials.accessToken;
      if (isCurrentToken && isTokenRejection(error)) {
        authStore.setState({ isTokenRejected: true });
      }
      throw error;
    }
  };
}

export async function replaceAccessToken(
  account: Account,
  session: AuthSession,
): Promise<void> {
  const { runtime, stores, signal } = account;
  const credentials = createCredentials(session);
  stores.auth.setState({ credentials, isTokenRejected: false });
  await saveCredentials(runtime, credentials);
  // This write may have followed the removal by a concurrent sign-out.
  if (signal.aborted) await removeCredentials(runtime);
}

export function startTokenRefresh(account: Account): void {
  const refreshToken = (): void =>
    runInBackground(account.runtime, refreshTokenIfDue(account));
  refreshToken();
  subscribeToResume(account, refreshToken);
}

async function refreshTokenIfDue(account: Account): Promise<void> {
  const { credentials } = account.stores.auth.getState();
  if (!isTokenRefreshDue(credentials, new Date())) return;
  await replaceAccessToken(account, await account.api.refreshToken());
}
