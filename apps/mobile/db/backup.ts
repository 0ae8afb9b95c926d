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
  const rowsByTable: TableRows = {
    ...backup,
    dreamDrafts: omitStaleDrafts(db, "dreams", backup.dreamDrafts),
    messageDrafts: omitStaleDrafts(db, "conversations", backup.messageDrafts),
  };
  const entries = db.transaction((transaction) =>
    TABLE_NAMES.map((name) => [
      name,
      mergeRows(transaction, TABLES[name], rowsByTable[name]),
    ]),
  );
  return Object.fromEntries(entries) as MergeResult;
}

/** A draft has its entry's id. One that predates the saved entry would hide the newer text. */
function omitStaleDrafts<Draft extends { id: string; updatedAt: string }>(
  db: Database,
  entryTableName: TableName,
  drafts: Draft[],
): Draft[] {
  const table = TABLES[entryTableName];
  const entries = db
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .all();
  const updatedAtById = new Map(entries.map(({ id, updatedAt }) => [id, updatedAt]));
  return drafts.filter(
    ({ id, updatedAt }) => updatedAt >= (updatedAtById.get(id) ?? updatedAt),
  );
}
