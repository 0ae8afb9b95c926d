/** A table that can be searched. Its SQL fragments hold no user input. */
export interface SearchSource {
  table: string;
  /** Returns the SQL expression for the searchable text of the row named `row`. */
  getTextSql(row: string): string;
}

function joinLines(...expressions: string[]): string {
  return `concat_ws(char(10), ${expressions.join(", ")})`;
}

function selectJsonStrings(column: string): string {
  return `(SELECT group_concat(value, char(10)) FROM json_tree(${column}) WHERE type = 'text')`;
}

export const SEARCH_SOURCES = {
  message: { table: "messages", getTextSql: (row) => `${row}.text` },
  dream: {
    table: "dreams",
    getTextSql: (row) =>
      joinLines(
        `${row}.description`,
        `${row}.life_context`,
        selectJsonStrings(`${row}.tags`),
        `${row}.title`,
      ),
  },
  interpretation: {
    table: "interpretations",
    getTextSql: (row) =>
      joinLines(
        `${row}.waking_links`,
        selectJsonStrings(`${row}.symbols`),
        selectJsonStrings(`${row}.questions`),
        selectJsonStrings(`${row}.themes`),
      ),
  },
} satisfies Record<string, SearchSource>;
