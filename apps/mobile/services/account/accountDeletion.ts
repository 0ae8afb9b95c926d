import { RequestError } from "../../domain/requestError";
import { createSettings } from "../../lib/settings";
import { waitWithTimeout } from "../../lib/timeout";
import { loadCredentials, removeCredentials } from "../auth/credentialStorage";
import { endSession } from "../auth/session";
import { isDeviceOnline } from "../deviceEvents";
import { reportError } from "../errorReporting";
import { removeAccountMedia } from "../meditate/mediaStorage";
import { showToast } from "../overlays";
import { removePasscode } from "../passcode/passcodeStorage";
import type { Account, AppRuntime } from "../runtime";
import { removeAccountDatabase } from "./accountDatabase";
import { requestDeletion, resolveDeletionStage } from "./deletionRequests";
import {
  addPendingDeletion,
  getDeletionStages,
  removePendingDeletion,
} from "./pendingDeletions";

const LAUNCH_TIMEOUT_MS = 3000;

/** Deletes the account on the server, and only then its data on this phone. */
export async function deleteAccount(account: Account): Promise<void> {
  const { runtime, userId } = account;
  if (!isDeviceOnline(runtime)) throw new RequestError("offline");

  const { accessToken } = account.stores.auth.getState().credentials;
  await addPendingDeletion(runtime, userId, accessToken);
  await requestDeletion(runtime, userId, account.api);
  try {
    await endSession(account);
    await wipeAccountData(runtime, userId);
  } catch (error) {
    reportError(runtime, error);
    showToast(
      runtime,
      "Account deleted. Restart Stillmere to finish erasing your writing.",
    );
  }
}

/**
 * Resumes interrupted deletions, before any account opens. A failure, or a confirmation that
 * arrives after `LAUNCH_TIMEOUT_MS`, leaves the rest to the next launch.
 */
export async function finishPendingDeletions(runtime: AppRuntime): Promise<void> {
  for (const userId of Object.keys(getDeletionStages(runtime))) {
    try {
      await waitWithTimeout(resolveDeletionStage(runtime, userId), LAUNCH_TIMEOUT_MS);
      if (getDeletionStages(runtime)[userId] === "confirmed")
        await wipeAccountData(runtime, userId);
    } catch (error) {
      reportError(runtime, error);
    }
  }
}

/** Each step can be repeated, and the pending deletion is removed last. */
async function wipeAccountData(runtime: AppRuntime, userId: string): Promise<void> {
  const credentials = await loadCredentials(runtime);
  if (credentials?.userId === userId) await removeCredentials(runtime);
  await removeAccountDatabase(runtime, userId);
  await removePasscode(runtime, userId);
  await removeAccountMedia(runtime, userId);
  await createSettings(runtime.dependencies.settingsStorage, userId).clear();
  await removePendingDeletion(runtime, userId);
  showToast(runtime, "Your account has been deleted.");
}
