import type { BackupTables, MergeResult } from "../domain/backup/backup";
import type { Database } from "./database";
import { mergeRows } from "./mergeRows";
import { type TableName, TABLES } from "./tables";

type TableRows = { [Name in TableName]: (typeof TABLES)[Name]["$inferSelect"][] };

const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** Reads every row. It is synchronous, so no write falls between two tables. */
export function createBackup(db: Database): BackupTables {
  const entries = TABLE_NAMES.map((name) => [name, db.select().from(TABLES[name]).all()]);
  return Object.fromEntries(entries) as TableRows;
}

/**
 * Merges `backup` in one transaction. The connection is shared, so the transaction never
 * yields: another write would join it, and be lost if it rolled back.
 */
export function mergeBackup(db: Database, backup: BackupTables): MergeResult {
  // This assignment is a type error if `ROW_SCHEMAS` lacks a table or a column.
  const rowsByTable: TableRows = backup;
  const entries = db.transaction((transaction) =>
    TABLE_NAMES.map((name) => [
      name,
      mergeRows(transaction, TABLES[name], rowsByTable[name]),
    ]),
  );
  return Object.fromEntries(entries) as MergeResult;
}
