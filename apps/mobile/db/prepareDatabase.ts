import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite/driver";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { Database } from "./database";
import migrations from "./migrations/migrations";

/** Configures a new connection and applies the pending migrations in one transaction. */
export async function prepareDatabase(db: Database): Promise<void> {
  db.all(sql`PRAGMA journal_mode = WAL`);
  db.all(sql`PRAGMA secure_delete = ON`);
  // A migration that rebuilds a table must not cascade, so foreign keys are enabled after it.
  db.run(sql`PRAGMA foreign_keys = OFF`);
  await migrate(db as ExpoSQLiteDatabase, migrations);
  db.run(sql`PRAGMA foreign_keys = ON`);
}
