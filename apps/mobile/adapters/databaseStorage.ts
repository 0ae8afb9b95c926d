import { Directory, Paths } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { createConnection, type DatabaseConnection } from "./sqliteConnection";

export interface DatabaseStorage {
  exists(name: string): boolean;
  /**
   * Opens or creates the database. `hexKey` is a 256-bit SQLCipher raw key. With a wrong key,
   * this succeeds and the first query fails.
   */
  open(name: string, hexKey: string): Promise<DatabaseConnection>;
  /** Keeps the database's files under another name, so that `name` can be created again. */
  archive(name: string): void;
  /** Deletes the closed database and its archives. A missing database is not an error. */
  remove(name: string): Promise<void>;
}

// Each database has its own directory, so that it moves atomically with its WAL file.
function getDirectory(...pathSegments: string[]): Directory {
  return new Directory(Paths.document, "SQLite", ...pathSegments);
}

export const deviceDatabaseStorage: DatabaseStorage = {
  exists: (name) => getDirectory(name).exists,

  async open(name, hexKey) {
    const directory = `${defaultDatabaseDirectory}/${name}`;
    const client = await openDatabaseAsync(
      "stillmere.db",
      { useNewConnection: true },
      directory,
    );
    await client.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    return createConnection(client);
  },

  archive(name) {
    const archiveDirectory = getDirectory(`${name}.archived-${Date.now()}`);
    archiveDirectory.create();
    // On Android 7, `rename` leaves a directory's files in place and reports no error.
    getDirectory(name).moveSync(archiveDirectory);
  },

  remove(name) {
    const root = getDirectory();
    const entries = root.exists ? root.list() : [];
    for (const entry of entries) {
      if (entry.name.startsWith(name)) entry.delete();
    }
    return Promise.resolve();
  },
};
