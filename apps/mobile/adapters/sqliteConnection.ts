import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import type { Database } from "../db/database";

export interface DatabaseConnection {
  db: Database;
  close(): Promise<void>;
}

/**
 * Drizzle prepares a statement for each query and never finalizes it, and expo-sqlite frees
 * statements only on close. One statement per SQL text keeps native memory bounded.
 */
export function createConnection(client: SQLiteDatabase): DatabaseConnection {
  const statements = new Map<string, SQLiteStatement>();

  function prepareSync(source: string): SQLiteStatement {
    const statement = statements.get(source) ?? client.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }

  return {
    db: drizzle({ prepareSync } as SQLiteDatabase),
    close: () => client.closeAsync(),
  };
}
