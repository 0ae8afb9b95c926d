import type { Meditation } from "@stillmere/shared/schemas";
import { findMediaFile, type MediaRole } from "../../domain/meditate/mediaFile";
import { listPlayable } from "../../domain/meditate/meditation";
import { reportError } from "../errorReporting";
import type { Account } from "../runtime";
import { getPlaybackConditions } from "./availability";
import { fetchCatalogue } from "./catalogue";
import { downloadMeditation } from "./downloads";
import { fetchMediaFile, removeObsoleteFiles } from "./mediaFiles";

function getStoredVersion(
  account: Account,
  { id }: Meditation,
  role: MediaRole,
): number | undefined {
  return findMediaFile(account.stores.downloads.getState().files, id, role)?.version;
}

async function updateArtwork(account: Account, meditation: Meditation): Promise<void> {
  const storedVersion = getStoredVersion(account, meditation, "artwork") ?? 0;
  if (storedVersion >= meditation.version) return;
  await fetchMediaFile(account, meditation, {
    role: "artwork",
    remotePath: meditation.artworkPath,
    signal: account.signal,
  });
}

async function updateDownload(account: Account, meditation: Meditation): Promise<void> {
  const storedVersion = getStoredVersion(account, meditation, "audio");
  if (storedVersion !== undefined && storedVersion < meditation.version) {
    await downloadMeditation(account, meditation);
  }
}

/** Fetches the catalogue, then brings the artwork and the downloads up to date with it. */
export async function syncMedia(account: Account): Promise<void> {
  if (account.stores.downloads.getState().isFetchingCatalogue) return;
  const meditations = await fetchCatalogue(account);
  if (account.signal.aborted) return;

  const playableMeditations = listPlayable(meditations, getPlaybackConditions(account));
  const results = await Promise.allSettled([
    ...meditations.map((meditation) => updateArtwork(account, meditation)),
    ...playableMeditations.map((meditation) => updateDownload(account, meditation)),
  ]);
  for (const result of results) {
    if (result.status === "rejected") reportError(account.runtime, result.reason);
  }
  await removeObsoleteFiles(account);
}
