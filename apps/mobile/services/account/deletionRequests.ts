import { hasErrorCode, isTokenRejection } from "../../domain/requestError";
import { type AccountApi, createAccountApi } from "../../lib/accountApi";
import { reportError } from "../errorReporting";
import type { AppRuntime } from "../runtime";
import {
  getDeletionStages,
  loadDeletionToken,
  removePendingDeletion,
  setDeletionStage,
} from "./pendingDeletions";

/** Resolves once the server has confirmed the deletion, and records the resulting stage. */
export async function requestDeletion(
  runtime: AppRuntime,
  userId: string,
  api: AccountApi,
): Promise<void> {
  try {
    await api.deleteAccount();
  } catch (error) {
    if (!hasErrorCode(error, "account_deleted")) {
      await setDeletionStage(runtime, userId, "failed");
      throw error;
    }
  }
  // A full disk must not stop the wipe. The stored stage still leads a later launch to it.
  await setDeletionStage(runtime, userId, "confirmed").catch((error: unknown) =>
    reportError(runtime, error),
  );
}

/**
 * Asks the server about a deletion from an earlier launch. A failed request is checked and not
 * sent again, because the user saw it fail and may have kept writing.
 */
export async function resolveDeletionStage(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  const stage = getDeletionStages(runtime)[userId];
  if (stage === "confirmed") return;

  const accessToken = await loadDeletionToken(runtime, userId);
  if (accessToken === null) return removePendingDeletion(runtime, userId);
  const api = createAccountApi(
    runtime.dependencies.http,
    (request) => request({ Authorization: `Bearer ${accessToken}` }),
    new AbortController().signal,
  );

  if (stage === "requested") {
    // The account may open before this request ends, so no later launch may send it again.
    await setDeletionStage(runtime, userId, "failed");
    await requestDeletion(runtime, userId, api);
  } else if (await isAccountDeleted(api)) {
    await setDeletionStage(runtime, userId, "confirmed");
  } else {
    await removePendingDeletion(runtime, userId);
  }
}

// The server reports `account_deleted` in preference to an expired or revoked token.
async function isAccountDeleted(api: AccountApi): Promise<boolean> {
  try {
    await api.refreshToken();
    return false;
  } catch (error) {
    if (!isTokenRejection(error)) throw error;
    return hasErrorCode(error, "account_deleted");
  }
}
