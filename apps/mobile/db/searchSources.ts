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

/** Joins `itemSql` for each `value` of the JSON array in `column`. */
function joinArray(column: string, separator: string, itemSql = "value"): string {
  return `(SELECT group_concat(${itemSql}, '${separator}') FROM json_each(${column}))`;
}

/** Returns the SQL expression for a dream's text without its title. */
export function getDreamBodySql(row: string): string {
  return joinLines(
    `${row}.description`,
    `${row}.life_context`,
    joinArray(`${row}.tags`, " ", "'#' || value"),
  );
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
    getTextSql: (row) => joinLines(`${row}.title`, getDreamBodySql(row)),
  },
  interpretation: {
    table: "interpretations",
    timeColumn: "created_at",
    getTextSql: (row) =>
      joinLines(
        `${row}.waking_links`,
        joinArray(
          `${row}.symbols`,
          "\n",
          "concat(value ->> 'symbol', ': ', value ->> 'reflection')",
        ),
        joinArray(`${row}.questions`, "\n"),
        joinArray(`${row}.themes`, ", "),
      ),
  },
} satisfies Record<string, SearchSource>;
