import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseStorage } from "../../adapters/databaseStorage";
import { createConnection } from "../../adapters/sqliteConnection";

/** The browser's SQLite has no SQLCipher, so a lost key never requires an archive. */
export const browserDatabaseStorage: DatabaseStorage = {
  exists: () => false,
  archive: () => undefined,
  open: async (name) => createConnection(await openDatabaseAsync(name)),
  remove: (name) => deleteDatabaseAsync(name),
};
