import { parseISO } from "date-fns/parseISO";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { SearchIndex } from "../adapters/searchIndex";
import type { SearchPhrase } from "../domain/search/searchQuery";
import type { Database } from "./database";
import { IS_CURRENT_INTERPRETATION } from "./interpretations";
import { conversations, messages } from "./schema/conversations";
import { dreams, interpretations } from "./schema/dreams";
import { getDreamBodySql, SEARCH_RESULT_LIMIT, SEARCH_SOURCES } from "./searchSources";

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

type SearchRow = Omit<SearchResult, "kind" | "date"> & { date: string };

const DREAM_COLUMNS = {
  parentId: dreams.id,
  title: dreams.title,
  date: dreams.dreamDate,
};

function listMessageRows(db: Database, isMatch: SQL): SearchRow[] {
  return db
    .select({
      id: messages.id,
      parentId: conversations.id,
      title: conversations.title,
      text: messages.text,
      isMarkdown: eq(messages.role, "assistant").mapWith(Boolean),
      date: messages.createdAt,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(isMatch)
    .all();
}

function listDreamRows(db: Database, isMatch: SQL): SearchRow[] {
  const text = sql.raw(getDreamBodySql("dreams")).mapWith(String);
  return db
    .select({ ...DREAM_COLUMNS, id: dreams.id, text })
    .from(dreams)
    .where(isMatch)
    .all();
}

function listInterpretationRows(db: Database, isMatch: SQL): SearchRow[] {
  const { table, getTextSql } = SEARCH_SOURCES.interpretation;
  const text = sql.raw(getTextSql(table)).mapWith(String);
  return db
    .select({ ...DREAM_COLUMNS, id: interpretations.id, text })
    .from(interpretations)
    .innerJoin(dreams, eq(dreams.id, interpretations.dreamId))
    .where(and(isMatch, IS_CURRENT_INTERPRETATION))
    .all();
}

const ROW_READERS = [
  { kind: "message", listRows: listMessageRows },
  { kind: "dream", listRows: listDreamRows },
  { kind: "interpretation", listRows: listInterpretationRows },
] as const;

/** Returns the newest entries that contain every phrase. */
export function searchEntries(
  db: Database,
  index: SearchIndex,
  phrases: SearchPhrase[],
): SearchResult[] {
  if (phrases.length === 0) return [];
  const results = ROW_READERS.flatMap(({ kind, listRows }) => {
    const isMatch = index.createMatchCondition(db, SEARCH_SOURCES[kind], phrases);
    return listRows(db, isMatch).map((row) => ({
      ...row,
      kind,
      date: parseISO(row.date),
    }));
  });
  return results
    .sort((first, second) => second.date.getTime() - first.date.getTime())
    .slice(0, SEARCH_RESULT_LIMIT);
}
