import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { SEARCH_SOURCES, type SearchSource } from "../db/searchSources";
import type { SearchPhrase } from "../domain/search/searchQuery";

export interface SearchIndex {
  /** Builds the index if it is missing. It is derived data, so no migration manages it. */
  prepare(db: Database): void;
  /** Returns a condition that selects the rows of `source` that contain every phrase. */
  createMatchCondition(db: Database, source: SearchSource, phrases: SearchPhrase[]): SQL;
}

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
    return sql`${sql.identifier(table)}.rowid IN (SELECT rowid FROM ${index} WHERE ${index} MATCH ${query})`;
  },
};

// A migration that rebuilds a table changes its rowids and drops its triggers.
function isIndexed(db: Database, { table }: SearchSource): boolean {
  const triggerName = `${table}_search_insert`;
  return db.all(sql`SELECT 1 FROM sqlite_schema WHERE name = ${triggerName}`).length > 0;
}

function buildIndex(db: Database, { table, getTextSql }: SearchSource): void {
  const index = `${table}_search`;
  const addNewRow = `INSERT INTO ${index} (rowid, text) VALUES (new.rowid, ${getTextSql("new")});`;
  const removeOldRow = `INSERT INTO ${index} (${index}, rowid, text)
    VALUES ('delete', old.rowid, ${getTextSql("old")});`;

  const statements = [
    `DROP TABLE IF EXISTS ${index}`,
    `CREATE VIRTUAL TABLE ${index}
      USING fts5(text, content = '', tokenize = 'unicode61 remove_diacritics 2')`,
    `INSERT INTO ${index} (${index}, rank) VALUES ('secure-delete', 1)`,
    `INSERT INTO ${index} (rowid, text) SELECT rowid, ${getTextSql(table)} FROM ${table}`,
    `CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${addNewRow} END`,
    `CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${removeOldRow} END`,
    `CREATE TRIGGER ${index}_update AFTER UPDATE ON ${table}
      BEGIN ${removeOldRow} ${addNewRow} END`,
  ];
  db.transaction((transaction) => {
    for (const statement of statements) transaction.run(sql.raw(statement));
  });
}
