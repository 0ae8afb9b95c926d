import { parseISO } from "date-fns/parseISO";
import { sql } from "drizzle-orm";
import type { SearchIndex } from "../adapters/searchIndex";
import type { ConversationMessage } from "../domain/companion/conversation";
import type { SearchPhrase } from "../domain/search/searchQuery";
import type { Database } from "./database";
import { IS_CURRENT_INTERPRETATION } from "./interpretations";
import { getDreamBodySql, SEARCH_RESULT_LIMIT, SEARCH_SOURCES } from "./searchSources";

export interface SearchResult {
  kind: keyof typeof SEARCH_SOURCES;
  id: string;
  /** The conversation or the dream that contains the match. */
  parentId: string;
  title: string;
  text: string;
  /** Null unless the result is a message. */
  role: ConversationMessage["role"] | null;
  /** The time of a message, or the local start of a dream's day. */
  date: Date;
}

type SearchRow = Omit<SearchResult, "date"> & { date: string };

/** Returns the newest entries that contain every phrase. */
export function searchEntries(
  db: Database,
  index: SearchIndex,
  phrases: SearchPhrase[],
): SearchResult[] {
  if (phrases.length === 0) return [];
  const { message, dream, interpretation } = SEARCH_SOURCES;
  const rows = db.all<SearchRow>(sql`
    SELECT 'message' AS kind, messages.id AS id, conversations.id AS parentId, title,
      messages.created_at AS date, role, text
    FROM messages JOIN conversations ON conversations.id = conversation_id
    WHERE ${index.createMatchCondition(db, message, phrases)}
    UNION ALL
    SELECT 'dream', id, id, title, dream_date, NULL, ${sql.raw(getDreamBodySql("dreams"))}
    FROM dreams
    WHERE ${index.createMatchCondition(db, dream, phrases)}
    UNION ALL
    SELECT 'interpretation', interpretations.id, dreams.id, title, dream_date, NULL,
      ${sql.raw(interpretation.getTextSql("interpretations"))}
    FROM interpretations JOIN dreams ON dreams.id = dream_id
    WHERE ${index.createMatchCondition(db, interpretation, phrases)}
      AND ${IS_CURRENT_INTERPRETATION}`);

  return rows
    .map((row) => ({ ...row, date: parseISO(row.date) }))
    .sort((first, second) => second.date.getTime() - first.date.getTime())
    .slice(0, SEARCH_RESULT_LIMIT);
}
