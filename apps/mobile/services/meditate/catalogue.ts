import { Catalogue, type Meditation } from "@stillmere/shared/schemas";
import { runInBackground } from "../errorReporting";
import type { Account } from "../runtime";
import { getCatalogueKey } from "./mediaStorage";

export async function loadCachedCatalogue(account: Account): Promise<void> {
  const { settingsStorage } = account.runtime.dependencies;
  const json = await settingsStorage.getItem(getCatalogueKey(account.userId));
  if (json === null) return;
  account.stores.downloads.setState({
    catalogue: Catalogue.parse(JSON.parse(json)).meditations,
  });
}

async function cacheCatalogue(account: Account, catalogue: Catalogue): Promise<void> {
  if (account.signal.aborted) return;
  const { settingsStorage } = account.runtime.dependencies;
  await settingsStorage.setItem(
    getCatalogueKey(account.userId),
    JSON.stringify(catalogue),
  );
}

/** Replaces the catalogue in the store and in the cache with the server's. */
export async function fetchCatalogue(account: Account): Promise<Meditation[]> {
  const store = account.stores.downloads;
  store.setState({ isFetchingCatalogue: true, catalogueError: null });
  try {
    const catalogue = await account.api.getCatalogue();
    store.setState({ isFetchingCatalogue: false, catalogue: catalogue.meditations });
    runInBackground(account.runtime, cacheCatalogue(account, catalogue));
    return catalogue.meditations;
  } catch (error) {
    store.setState({ isFetchingCatalogue: false, catalogueError: error });
    throw error;
  }
}
