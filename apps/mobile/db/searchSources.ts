/** A table that can be searched. Its SQL fragments hold no user input. */
export interface SearchSource {
  table: string;
  /** Returns the SQL expression for the searchable text of the row named `row`. */
  getTextSql(row: string): string;
}

function joinJsonStrings(column: string): string {
  const strings = `SELECT group_concat(value, ' · ') FROM json_tree(${column}) WHERE type = 'text'`;
  return `coalesce((${strings}), '')`;
}

export const SEARCH_SOURCES = {
  message: { table: "messages", getTextSql: (row) => `${row}.text` },
  dream: {
    table: "dreams",
    getTextSql: (row) =>
      [
        `${row}.description`,
        `${row}.life_context`,
        `${row}.title`,
        joinJsonStrings(`${row}.tags`),
      ].join(" || ' ' || "),
  },
  interpretation: {
    table: "interpretations",
    getTextSql: (row) =>
      [
        `${row}.waking_links`,
        joinJsonStrings(`${row}.symbols`),
        joinJsonStrings(`${row}.questions`),
        joinJsonStrings(`${row}.themes`),
      ].join(" || ' ' || "),
  },
} satisfies Record<string, SearchSource>;
