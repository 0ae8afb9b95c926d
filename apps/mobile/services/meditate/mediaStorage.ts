import type { FileDirectory } from "../../adapters/fileStorage";
import type { Account, AppRuntime } from "../runtime";

export function getMediaDirectory({
  runtime,
  userId,
}: Pick<Account, "runtime" | "userId">): FileDirectory {
  return runtime.dependencies.fileStorage.getDirectory(`media/${userId}`);
}

export function getCatalogueKey(userId: string): string {
  return `catalogue.${userId}`;
}

/** Removes a closed account's downloads, artwork and cached catalogue. It can be repeated. */
export async function removeAccountMedia(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  await getMediaDirectory({ runtime, userId }).remove();
  await runtime.dependencies.settingsStorage.removeItem(getCatalogueKey(userId));
}
