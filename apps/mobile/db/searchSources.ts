export const SEARCH_RESULT_LIMIT = 100;

/** A table that can be searched. Its SQL fragments hold no user input. */
export interface SearchSource {
  table: string;
  /** A timestamp or calendar date. Results are the newest matches by this column. */
  timeColumn: string;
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
  message: {
    table: "messages",
    timeColumn: "created_at",
    getTextSql: (row) => `${row}.text`,
  },
  dream: {
    table: "dreams",
    timeColumn: "dream_date",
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
    timeColumn: "created_at",
    getTextSql: (row) =>
      joinLines(
        `${row}.waking_links`,
        selectJsonStrings(`${row}.symbols`),
        selectJsonStrings(`${row}.questions`),
        selectJsonStrings(`${row}.themes`),
      ),
  },
} satisfies Record<string, SearchSource>;
