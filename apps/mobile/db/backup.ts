import { sql } from "drizzle-orm";
import type {
  BackupTables,
  MergeResult,
  ProgressListener,
} from "../domain/backup/backup";
import type { Database } from "./database";
import { mergeRows } from "./mergeRows";
import { type TableName, TABLES } from "./tables";

type TableRows = { [Name in TableName]: (typeof TABLES)[Name]["$inferSelect"][] };

interface RowRange {
  tableName: TableName;
  firstRowid: number;
  lastRowid: number;
}

const TABLE_NAMES = Object.keys(TABLES) as TableName[];
const RANGE_ROW_COUNT = 1000;

/** Reads the rows that exist at the time of the call, in insertion order. */
export async function createBackup(
  db: Database,
  onProgress?: ProgressListener,
): Promise<BackupTables> {
  const ranges = TABLE_NAMES.flatMap((tableName) => listRowRanges(db, tableName));
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, [] as unknown[]]));

  for (const [index, { tableName, firstRowid, lastRowid }] of ranges.entries()) {
    const rows = db
      .select()
      .from(TABLES[tableName])
      .where(sql`rowid BETWEEN ${firstRowid} AND ${lastRowid}`)
      .all();
    tables[tableName]?.push(...rows);
    await onProgress?.((index + 1) / ranges.length);
  }
  return tables as TableRows;
}

function listRowRanges(db: Database, tableName: TableName): RowRange[] {
  const maxRowid =
    db
      .select({ value: sql<number | null>`max(rowid)` })
      .from(TABLES[tableName])
      .get()?.value ?? 0;
  return Array.from({ length: Math.ceil(maxRowid / RANGE_ROW_COUNT) }, (_, index) => ({
    tableName,
    firstRowid: index * RANGE_ROW_COUNT + 1,
    lastRowid: Math.min((index + 1) * RANGE_ROW_COUNT, maxRowid),
  }));
}

/**
 * Merges `backup` in one transaction. The connection is shared, so the transaction never
 * yields: another write would join it, and be lost if it rolled back.
 */
export function mergeBackup(db: Database, backup: BackupTables): MergeResult {
  // This assignment is a type error if `ROW_SCHEMAS` lacks a table or a column.
  const rowsByTable: TableRows = {
    ...backup,
    dreamDrafts: omitConflictingDrafts(
      backup.dreamDrafts,
      readUpdateTimes(db, "dreamDrafts"),
      readUpdateTimes(db, "dreams"),
    ),
    messageDrafts: omitConflictingDrafts(
      backup.messageDrafts,
      readUpdateTimes(db, "messageDrafts"),
      readUpdateTimes(db, "conversations"),
    ),
  };
  const entries = db.transaction((transaction) =>
    TABLE_NAMES.map((name) => [
      name,
      mergeRows(transaction, TABLES[name], rowsByTable[name]),
    ]),
  );
  return Object.fromEntries(entries) as MergeResult;
}

/** Returns each row's `updatedAt` by its `id`. */
function readUpdateTimes(db: Database, tableName: TableName): Map<string, string> {
  const { id, updatedAt } = TABLES[tableName];
  const rows = db.select({ id, updatedAt }).from(TABLES[tableName]).all();
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

/**
 * A draft has its entry's id, or "new", so two drafts with one id can be unrelated texts. A
 * draft that predates its entry would hide the entry's newer text.
 */
function omitConflictingDrafts<Draft extends { id: string; updatedAt: string }>(
  drafts: Draft[],
  storedDraftTimes: Map<string, string>,
  entryTimes: Map<string, string>,
): Draft[] {
  return drafts.filter(
    ({ id, updatedAt }) =>
      !storedDraftTimes.has(id) && updatedAt >= (entryTimes.get(id) ?? updatedAt),
  );
}
