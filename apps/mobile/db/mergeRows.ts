import { count, getTableColumns, gt, type SQL, sql } from "drizzle-orm";
import { getTableConfig, type SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { MergeCounts } from "../domain/backup/backup";
import type { Database } from "./database";
import type { TableName, TABLES } from "./tables";

type EntityTable = (typeof TABLES)[TableName];
type Row = Record<string, unknown>;

const BATCH_ROW_COUNT = 1000;

/** Inserts `rows`. A row with the same `id` is replaced only if its `updatedAt` is older. */
export function mergeRows(db: Database, table: EntityTable, rows: Row[]): MergeCounts {
  const resolvedRows = resolveReferences(db, table, rows);
  const initialCount = countRows(db, table);

  let writtenCount = 0;
  for (let offset = 0; offset < resolvedRows.length; offset += BATCH_ROW_COUNT) {
    writtenCount += upsertRows(
      db,
      table,
      resolvedRows.slice(offset, offset + BATCH_ROW_COUNT),
    );
  }

  const addedCount = countRows(db, table) - initialCount;
  return {
    addedCount,
    updatedCount: writtenCount - addedCount,
    unchangedCount: resolvedRows.length - writtenCount,
    orphanCount: rows.length - resolvedRows.length,
  };
}

function listColumns(table: EntityTable): [key: string, column: SQLiteColumn][] {
  return Object.entries(getTableColumns(table));
}

function countRows(db: Database, table: EntityTable): number {
  return db.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0;
}

/** Clears an optional reference to a missing row, and drops a row that requires one. */
function resolveReferences(db: Database, table: EntityTable, rows: Row[]): Row[] {
  const references = getTableConfig(table).foreignKeys.map((key) => key.reference());
  let resolvedRows = rows;

  for (const [key, column] of listColumns(table)) {
    const reference = references.find(({ columns }) => columns.includes(column));
    if (!reference) continue;
    const parents = db
      .select({ id: sql`id` })
      .from(reference.foreignTable)
      .all();
    const parentIds = new Set(parents.map(({ id }) => id));
    resolvedRows = column.notNull
      ? resolvedRows.filter((row) => parentIds.has(row[key]))
      : resolvedRows.map((row) =>
          parentIds.has(row[key]) ? row : { ...row, [key]: null },
        );
  }
  return resolvedRows;
}

/**
 * Returns the number of rows written. SQLite unpacks `rows` from one JSON parameter, which
 * keeps the transaction short and needs one prepared statement per table.
 */
function upsertRows(db: Database, table: EntityTable, rows: Row[]): number {
  const columns = listColumns(table);
  const values = sql.join(
    columns.map(([key]) => sql`value ->> ${key}`),
    sql`, `,
  );
  const getIncomingValue = (column: SQLiteColumn): SQL =>
    sql`excluded.${sql.identifier(column.name)}`;
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  const source = sql`SELECT ${values} FROM jsonb_each(${JSON.stringify(rows)}) WHERE true`;

  return db
    .insert(table)
    .select(source)
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(
        columns
          .filter(([, column]) => !column.primary)
          .map(([key, column]) => [key, getIncomingValue(column)]),
      ),
      setWhere: gt(getIncomingValue(table.updatedAt), table.updatedAt),
    })
    .returning({ id: table.id })
    .all().length;
}
