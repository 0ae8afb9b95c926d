import type { AppRuntime } from "../runtime";
import { getCatalogueKey, getMediaDirectory } from "./mediaLocations";

/** Removes a closed account's downloads, artwork and cached catalogue. It can be repeated. */
export async function removeAccountMedia(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  await getMediaDirectory({ runtime, userId }).remove();
  await runtime.dependencies.settingsStorage.removeItem(getCatalogueKey(userId));
}
