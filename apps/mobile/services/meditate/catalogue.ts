import { Catalogue, type Meditation } from "@stillmere/shared/schemas";
import { findMediaFile, type MediaRole } from "../../domain/meditate/mediaFile";
import { listPlayable } from "../../domain/meditate/meditation";
import { reportError } from "../errorReporting";
import type { Account } from "../runtime";
import { getPlaybackConditions } from "./availability";
import { downloadMeditation } from "./downloads";
import { fetchMediaFile, removeObsoleteFiles } from "./mediaFiles";
import { getCatalogueKey } from "./mediaLocations";

export async function loadCachedCatalogue(account: Account): Promise<void> {
  const { settingsStorage } = account.runtime.dependencies;
  const json = await settingsStorage.getItem(getCatalogueKey(account.userId));
  if (json === null) return;
  account.stores.downloads.setState({
    catalogue: Catalogue.parse(JSON.parse(json)).meditations,
  });
}

async function fetchCatalogue(account: Account): Promise<Catalogue> {
  const store = account.stores.downloads;
  store.setState({ isFetchingCatalogue: true, catalogueError: null });
  try {
    const catalogue = await account.api.getCatalogue();
    store.setState({ isFetchingCatalogue: false, catalogue: catalogue.meditations });
    return catalogue;
  } catch (error) {
    store.setState({ isFetchingCatalogue: false, catalogueError: error });
    throw error;
  }
}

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

/** Fetches the catalogue, then brings its cached copy, artwork and downloads up to date. */
export async function refreshCatalogue(account: Account): Promise<void> {
  if (account.stores.downloads.getState().isFetchingCatalogue) return;
  const catalogue = await fetchCatalogue(account);
  if (account.signal.aborted) return;

  const { settingsStorage } = account.runtime.dependencies;
  const playableMeditations = listPlayable(
    catalogue.meditations,
    getPlaybackConditions(account),
  );
  const results = await Promise.allSettled([
    settingsStorage.setItem(getCatalogueKey(account.userId), JSON.stringify(catalogue)),
    ...catalogue.meditations.map((meditation) => updateArtwork(account, meditation)),
    ...playableMeditations.map((meditation) => updateDownload(account, meditation)),
  ]);
  for (const result of results) {
    if (result.status === "rejected") reportError(account.runtime, result.reason);
  }
  await removeObsoleteFiles(account);
}
