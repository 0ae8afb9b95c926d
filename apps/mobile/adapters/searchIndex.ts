import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import {
  SEARCH_RESULT_LIMIT,
  SEARCH_SOURCES,
  type SearchSource,
} from "../db/searchSources";
import type { SearchPhrase } from "../domain/search/searchQuery";

export interface SearchIndex {
  /** Builds the index if it is missing. It is derived data, so no migration manages it. */
  prepare(db: Database): void;
  /** Selects the rows of `source` that contain every phrase, or the newest `SEARCH_RESULT_LIMIT`. */
  createMatchCondition(db: Database, source: SearchSource, phrases: SearchPhrase[]): SQL;
  /** Runs `deleteRows`, which deletes many rows of `source`, inside the caller's transaction. */
  runBulkDelete(db: Database, source: SearchSource, deleteRows: () => void): void;
}

// An index entry's rowid holds the row's time above the row's own rowid. FTS5 returns rowid
// order, so a query for a common word loads and sorts only the newest rows.
const ROWID_BIT_COUNT = 24;
const ROWID_MASK = 2 ** ROWID_BIT_COUNT - 1;

/** One FTS5 table per source, kept current by triggers. */
export const fullTextSearchIndex: SearchIndex = {
  prepare(db) {
    for (const source of Object.values(SEARCH_SOURCES)) {
      if (!isIndexed(db, source)) buildIndex(db, source);
    }
  },

  createMatchCondition(_db, { table }, phrases) {
    const index = sql.identifier(`${table}_search`);
    const query = phrases.map((phrase) => `"${phrase.join(" ")}"*`).join(" ");
    return sql`${sql.identifier(table)}.rowid IN (
      SELECT rowid & ${ROWID_MASK} FROM ${index} WHERE ${index} MATCH ${query}
      ORDER BY rowid DESC LIMIT ${SEARCH_RESULT_LIMIT})`;
  },

  // "secure-delete" rewrites an index page for each word of each row. "optimize" rewrites the
  // whole index once, which also erases the deleted words.
  runBulkDelete(db, { table }, deleteRows) {
    const index = sql.identifier(`${table}_search`);
    db.run(sql`INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 0)`);
    deleteRows();
    db.run(sql`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
    db.run(sql`INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`);
  },
};

// A migration that rebuilds a table changes its rowids and drops its triggers.
function isIndexed(db: Database, { table }: SearchSource): boolean {
  const triggerName = `${table}_search_insert`;
  return db.all(sql`SELECT 1 FROM sqlite_schema WHERE name = ${triggerName}`).length > 0;
}

function buildIndex(db: Database, { table, timeColumn, getTextSql }: SearchSource): void {
  const index = `${table}_search`;
  const getEntrySql = (row: string): string =>
    `(unixepoch(${row}.${timeColumn}) << ${ROWID_BIT_COUNT}) | ${row}.rowid, ${getTextSql(row)}`;
  const addNewRow = `INSERT INTO ${index} (rowid, text) VALUES (${getEntrySql("new")});`;
  const removeOldRow = `INSERT INTO ${index} (${index}, rowid, text)
    VALUES ('delete', ${getEntrySql("old")});`;

  const statements = [
    `DROP TABLE IF EXISTS ${index}`,
    `CREATE VIRTUAL TABLE ${index}
      USING fts5(text, content = '', tokenize = 'unicode61 remove_diacritics 2')`,
    `INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`,
    `INSERT INTO ${index} (rowid, text) SELECT ${getEntrySql(table)} FROM ${table}`,
    `CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${addNewRow} END`,
    `CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${removeOldRow} END`,
    `CREATE TRIGGER ${index}_update AFTER UPDATE ON ${table}
      BEGIN ${removeOldRow} ${addNewRow} END`,
  ];
  db.transaction((transaction) => {
    for (const statement of statements) transaction.run(sql.raw(statement));
  });
}
