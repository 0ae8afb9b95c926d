import { inArray, sql } from "drizzle-orm";
import type { SearchIndex } from "../../adapters/searchIndex";
import { findPhraseRanges } from "../../domain/search/searchQuery";

/** The browser's SQLite has no FTS5, so this scans the table. */
export const browserSearchIndex: SearchIndex = {
  prepare: () => undefined,
  runBulkDelete: (_db, _source, deleteRows) => deleteRows(),
  createMatchCondition(db, { table, getTextSql }, phrases) {
    const matchingRowIds = db
      .values<[number, string]>(
        sql.raw(`SELECT rowid, ${getTextSql(table)} FROM ${table}`),
      )
      .filter(([, text]) =>
        phrases.every((phrase) => findPhraseRanges(text, phrase).length > 0),
      )
      .map(([rowId]) => rowId);
    return inArray(sql.raw(`${table}.rowid`), matchingRowIds);
  },
};
