import { subscribeToResume } from "../deviceEvents";
import { reportError, runInBackground } from "../errorReporting";
import type { Account } from "../runtime";
import { loadCachedCatalogue } from "./catalogue";
import { cancelAllDownloads } from "./downloads";
import { loadMediaFiles } from "./mediaFiles";
import { syncMedia } from "./mediaSync";
import { stopPlayback } from "./playbackControls";

/** Loads what is cached on the phone, and refreshes it without waiting for the network. */
export async function startMediaServices(account: Account): Promise<void> {
  const { runtime } = account;
  const startSync = (): void => runInBackground(runtime, syncMedia(account));
  // An unreadable cache is fetched again, so it does not keep the account from opening.
  const handleCacheError = (error: unknown): void => reportError(runtime, error);

  await loadMediaFiles(account).catch(handleCacheError);
  await loadCachedCatalogue(account).catch(handleCacheError);

  account.signal.addEventListener("abort", () => {
    stopPlayback(account);
    cancelAllDownloads(account);
  });
  account.stores.auth.subscribe((state, previousState) => {
    if (previousState.isTokenRejected && !state.isTokenRejected) startSync();
  });
  subscribeToResume(account, startSync);
  startSync();
}
