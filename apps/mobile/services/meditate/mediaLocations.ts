import type { FileDirectory } from "../../adapters/fileStorage";
import type { Account } from "../runtime";

export function getMediaDirectory({
  runtime,
  userId,
}: Pick<Account, "runtime" | "userId">): FileDirectory {
  return runtime.dependencies.fileStorage.getDirectory(`media/${userId}`);
}

export function getCatalogueKey(userId: string): string {
  return `catalogue.${userId}`;
}
