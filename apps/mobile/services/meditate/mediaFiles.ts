import type { Meditation } from "@stillmere/shared/schemas";
import type { DownloadRequest, StoredFile } from "../../adapters/fileStorage";
import { type CaptionCue, parseCaptions } from "../../domain/meditate/captions";
import {
  formatMediaFileName,
  listObsoleteFiles,
  type MediaFile,
  type MediaRole,
  parseMediaFileName,
} from "../../domain/meditate/mediaFile";
import { isTrackLoaded } from "../../domain/meditate/playback";
import { RequestError } from "../../domain/requestError";
import type { Account } from "../runtime";
import { getMediaDirectory } from "./mediaStorage";

interface MediaRequest extends Pick<DownloadRequest, "signal" | "onProgress"> {
  role: MediaRole;
  remotePath: string;
  isValid?: (file: StoredFile) => boolean | Promise<boolean>;
}

/** Indexes the media directory, and removes the partial files that a killed app left. */
export async function loadMediaFiles(account: Account): Promise<void> {
  const directory = getMediaDirectory(account);
  const files: MediaFile[] = [];
  for (const file of await directory.listFiles()) {
    const key = parseMediaFileName(file.name);
    if (key) files.push({ ...key, ...file });
    else await directory.removeFile(file.name);
  }
  account.stores.downloads.setState({ files });
}

function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new RequestError("cancelled");
}

/** Downloads to a temporary name, so a file with its final name is always complete. */
export async function fetchMediaFile(
  account: Account,
  meditation: Meditation,
  { role, remotePath, isValid, ...request }: MediaRequest,
): Promise<MediaFile> {
  // A download would recreate the directory of an account that has just been deleted.
  throwIfCancelled(request.signal);

  const directory = getMediaDirectory(account);
  const key = { meditationId: meditation.id, version: meditation.version, role };
  const finalName = formatMediaFileName(key, remotePath);
  const partialName = `${account.runtime.dependencies.cryptography.createUuid()}.part`;
  const url = account.api.getMediaFileUrl(remotePath);
  try {
    const partialFile = await account.api.authorize((headers) =>
      directory.downloadFile(partialName, { ...request, url, headers }),
    );
    // The native download ignores a cancellation that arrives before its request starts.
    throwIfCancelled(request.signal);
    if (isValid && !(await isValid(partialFile)))
      throw new RequestError("response_invalid");
    const file = { ...key, ...(await directory.renameFile(partialName, finalName)) };
    account.stores.downloads.setState(({ files }) => ({
      files: [...files.filter(({ name }) => name !== finalName), file],
    }));
    return file;
  } catch (error) {
    await directory.removeFile(partialName);
    throw error;
  }
}

export async function readCaptions(
  account: Account,
  fileName: string,
): Promise<CaptionCue[] | null> {
  return parseCaptions(await getMediaDirectory(account).readText(fileName));
}

export async function removeMediaFiles(
  account: Account,
  removedFiles: MediaFile[],
): Promise<void> {
  for (const { name } of removedFiles) {
    await getMediaDirectory(account).removeFile(name);
    account.stores.downloads.setState(({ files }) => ({
      files: files.filter((file) => file.name !== name),
    }));
  }
}

/** Leaves the files of a meditation that is playing or downloading for a later call. */
export async function removeObsoleteFiles(account: Account): Promise<void> {
  const { catalogue, files, transfers } = account.stores.downloads.getState();
  const { playback } = account.stores.playback.getState();
  if (!catalogue) return;

  const loadedId = isTrackLoaded(playback?.phase) ? playback?.meditation.id : null;
  const unusedFiles = listObsoleteFiles(files, catalogue).filter(
    ({ meditationId }) => meditationId !== loadedId && !transfers[meditationId],
  );
  await removeMediaFiles(account, unusedFiles);
}
