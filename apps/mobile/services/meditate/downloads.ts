import type { Meditation } from "@stillmere/shared/schemas";
import type { MediaFile } from "../../domain/meditate/mediaFile";
import { hasErrorCode } from "../../domain/requestError";
import type { Transfer } from "../../store/downloadStore";
import { runInBackground } from "../errorReporting";
import type { Account } from "../runtime";
import { fetchCatalogue } from "./catalogue";
import { fetchMediaFile, readCaptions, removeObsoleteFiles } from "./mediaFiles";

function getTransfer(account: Account, meditationId: string): Transfer | undefined {
  return account.stores.downloads.getState().transfers[meditationId];
}

function setTransfer(
  account: Account,
  meditationId: string,
  transfer: Transfer | undefined,
): void {
  account.stores.downloads.setState(({ transfers }) => ({
    transfers: { ...transfers, [meditationId]: transfer },
  }));
}

/** Fetches the audio last, because its presence marks the version as downloaded. */
async function fetchCaptionsAndAudio(
  account: Account,
  meditation: Meditation,
  signal: AbortSignal,
): Promise<MediaFile> {
  const { id, audioPath, audioSizeBytes, captionsPath } = meditation;
  if (captionsPath) {
    await fetchMediaFile(account, meditation, {
      role: "captions",
      remotePath: captionsPath,
      signal,
      isValid: async ({ name }) => (await readCaptions(account, name)) !== null,
    });
  }
  return fetchMediaFile(account, meditation, {
    role: "audio",
    remotePath: audioPath,
    signal,
    isValid: ({ sizeBytes }) => sizeBytes === audioSizeBytes,
    onProgress(receivedBytes) {
      const transfer = getTransfer(account, id);
      const fraction = Math.min(1, receivedBytes / audioSizeBytes);
      if (transfer) setTransfer(account, id, { ...transfer, fraction });
    },
  });
}

async function requireFreeSpace(account: Account, requiredBytes: number): Promise<void> {
  const freeBytes = await account.runtime.dependencies.fileStorage.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new Error(
      `Download requires ${requiredBytes} bytes, and ${freeBytes} are free`,
    );
  }
}

async function runTransfer(
  account: Account,
  meditation: Meditation,
  signal: AbortSignal,
): Promise<MediaFile> {
  try {
    return await fetchCaptionsAndAudio(account, meditation, signal);
  } catch (error) {
    // The native download reports a full disk and a lost connection alike.
    if (hasErrorCode(error, "offline"))
      await requireFreeSpace(account, meditation.audioSizeBytes);
    // The server stops serving a replaced version, so a retry needs the new paths.
    if (hasErrorCode(error, "media_unavailable"))
      runInBackground(account.runtime, fetchCatalogue(account));
    throw error;
  } finally {
    setTransfer(account, meditation.id, undefined);
    runInBackground(account.runtime, removeObsoleteFiles(account));
  }
}

/** Resolves with the audio file. Concurrent calls for one meditation share a transfer. */
export function downloadMeditation(
  account: Account,
  meditation: Meditation,
): Promise<MediaFile> {
  const runningTransfer = getTransfer(account, meditation.id);
  if (runningTransfer) return runningTransfer.audioFile;

  const controller = new AbortController();
  const audioFile = runTransfer(account, meditation, controller.signal);
  setTransfer(account, meditation.id, { fraction: 0, audioFile, controller });
  return audioFile;
}

/** Downloads ahead of time. Cancelling it is not a failure. */
export async function saveForOffline(
  account: Account,
  meditation: Meditation,
): Promise<void> {
  try {
    await downloadMeditation(account, meditation);
  } catch (error) {
    if (!hasErrorCode(error, "cancelled")) throw error;
  }
}

export function cancelDownload(account: Account, meditationId: string): void {
  getTransfer(account, meditationId)?.controller.abort();
}

export function cancelAllDownloads(account: Account): void {
  const { transfers } = account.stores.downloads.getState();
  for (const meditationId of Object.keys(transfers))
    cancelDownload(account, meditationId);
}
