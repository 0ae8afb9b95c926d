import { parseISO } from "date-fns/parseISO";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import type { SearchIndex } from "../adapters/searchIndex";
import type { SearchPhrase } from "../domain/search/searchQuery";
import type { Database } from "./database";
import { IS_CURRENT_INTERPRETATION } from "./interpretations";
import { conversations, messages } from "./schema/conversations";
import { dreams, interpretations } from "./schema/dreams";
import { SEARCH_RESULT_LIMIT, SEARCH_SOURCES } from "./searchSources";

export interface SearchResult {
  kind: keyof typeof SEARCH_SOURCES;
  id: string;
  /** The conversation or the dream that contains the match. */
  parentId: string;
  title: string;
  text: string;
  isMarkdown?: boolean;
  /** The time of a message, or the local start of a dream's day. */
  date: Date;
}

/** Returns the newest entries that contain every phrase. */
export function searchEntries(
  db: Database,
  index: SearchIndex,
  phrases: SearchPhrase[],
): SearchResult[] {
  if (phrases.length === 0) return [];
  const matchRows = (kind: SearchResult["kind"]): SQL =>
    index.createMatchCondition(db, SEARCH_SOURCES[kind], phrases);
  const dreamColumns = {
    parentId: dreams.id,
    title: dreams.title,
    date: dreams.dreamDate,
  };

  const messageResults = db
    .select({
      ...selectSourceColumns("message"),
      parentId: conversations.id,
      title: conversations.title,
      date: messages.createdAt,
      isMarkdown: eq(messages.role, "assistant").mapWith(Boolean),
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(matchRows("message"))
    .orderBy(desc(messages.createdAt))
    .limit(SEARCH_RESULT_LIMIT)
    .all();
  const dreamResults = db
    .select({ ...selectSourceColumns("dream"), ...dreamColumns })
    .from(dreams)
    .where(matchRows("dream"))
    .orderBy(desc(dreams.dreamDate))
    .limit(SEARCH_RESULT_LIMIT)
    .all();
  const interpretationResults = db
    .select({ ...selectSourceColumns("interpretation"), ...dreamColumns })
    .from(interpretations)
    .innerJoin(dreams, eq(dreams.id, interpretations.dreamId))
    .where(and(matchRows("interpretation"), IS_CURRENT_INTERPRETATION))
    .orderBy(desc(dreams.dreamDate))
    .limit(SEARCH_RESULT_LIMIT)
    .all();

  return [...messageResults, ...dreamResults, ...interpretationResults]
    .map((result) => ({ ...result, date: parseISO(result.date) }))
    .sort((first, second) => second.date.getTime() - first.date.getTime())
    .slice(0, SEARCH_RESULT_LIMIT);
}

function selectSourceColumns(kind: SearchResult["kind"]): {
  kind: SQL<SearchResult["kind"]>;
  id: SQL<string>;
  text: SQL<string>;
} {
  const { table, getTextSql } = SEARCH_SOURCES[kind];
  return {
    kind: sql`${kind}`,
    id: sql`${sql.identifier(table)}.id`,
    text: sql`${sql.raw(getTextSql(table))}`,
  };
}
