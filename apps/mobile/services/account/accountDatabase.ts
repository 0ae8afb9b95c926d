import * as z from "zod";
import type { DatabaseConnection } from "../../adapters/sqliteConnection";
import { defineSetting } from "../../domain/setting";
import type { Settings } from "../../lib/settings";
import type { AppRuntime } from "../runtime";

const KEY_BYTE_COUNT = 32;

export const hasArchivedDatabaseSetting = defineSetting({
  key: "hasArchivedDatabase",
  schema: z.boolean(),
  defaultValue: false,
});

function getKeyName(userId: string): string {
  return `databaseKey.${userId}`;
}

/** Opens the account's encrypted database. A database whose key is gone is archived first. */
export async function openAccountDatabase(
  runtime: AppRuntime,
  userId: string,
  settings: Settings,
): Promise<DatabaseConnection> {
  const { cryptography, databaseStorage, secureStorage } = runtime.dependencies;

  const storedKey = await secureStorage.getItem(getKeyName(userId));
  if (storedKey !== null) return databaseStorage.open(userId, storedKey);

  if (databaseStorage.exists(userId)) {
    await settings.set(hasArchivedDatabaseSetting, true);
    databaseStorage.archive(userId);
  }
  const newKey = cryptography.createRandomHex(KEY_BYTE_COUNT);
  await secureStorage.setItem(getKeyName(userId), newKey);
  return databaseStorage.open(userId, newKey);
}

export async function removeAccountDatabase(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  await runtime.dependencies.databaseStorage.remove(userId);
  await runtime.dependencies.secureStorage.removeItem(getKeyName(userId));
}
