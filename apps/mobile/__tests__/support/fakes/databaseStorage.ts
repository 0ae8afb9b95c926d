import Sqlite from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";

/** Real in-memory SQLite databases that, like SQLCipher files, are readable only with their key. */
export function createFakeDatabaseStorage({ onKill }) {
  const databases = new Map<string, { client: Sqlite.Database; hexKey: string }>();
  let remainingStatementCount = Infinity;

  onKill(() => {
    remainingStatementCount = Infinity;
    for (const { client } of databases.values()) {
      if (client.inTransaction) client.exec("ROLLBACK");
    }
  });

  return {
    databases,
    exists: (name) => databases.has(name),
    async open(name, hexKey) {
      if (!databases.has(name))
        databases.set(name, { client: new Sqlite(":memory:"), hexKey });
      const database = databases.get(name);

      let isClosed = false;
      const logger = {
        logQuery() {
          if (remainingStatementCount-- <= 0) isClosed = true;
          if (isClosed) throw new Error("Access to closed resource");
          if (database.hexKey !== hexKey) throw new Error("file is not a database");
        },
      };
      return {
        db: drizzle(database.client, { logger }),
        close: async () => void (isClosed = true),
      };
    },
    archive(name) {
      databases.set(`${name}.archived`, databases.get(name));
      databases.delete(name);
    },
    async remove(name) {
      databases.delete(name);
      databases.delete(`${name}.archived`);
    },
    /** Closes the connection after `statementCount` more statements, as a killed process does. */
    setStatementLimit: (statementCount) =>
      void (remainingStatementCount = statementCount),
    isStatementLimitExceeded: () => remainingStatementCount < 0,
    /** Makes every write fail, as on a full disk. */
    setReadOnly(isReadOnly) {
      for (const { client } of databases.values())
        client.pragma(`query_only = ${isReadOnly}`);
    },
  };
}
