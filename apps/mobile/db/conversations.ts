import { and, desc, eq, getTableColumns, ne, sql } from "drizzle-orm";
import type { SearchIndex } from "../adapters/searchIndex";
import type { Conversation, ConversationPreview } from "../domain/companion/conversation";
import type { Database } from "./database";
import { countMessages } from "./messages";
import { conversations, messages } from "./schema/conversations";
import { SEARCH_SOURCES } from "./searchSources";

const BULK_DELETE_MESSAGE_COUNT = 100;
const NEWEST_FIRST = [desc(conversations.updatedAt), desc(conversations.id)];

export function findConversation(
  db: Database,
  conversationId: string,
): Conversation | null {
  return (
    db.select().from(conversations).where(eq(conversations.id, conversationId)).get() ??
    null
  );
}

export function findLatestConversation(
  db: Database,
  filter?: { dreamId: string },
): Conversation | null {
  return (
    db
      .select()
      .from(conversations)
      .where(filter && eq(conversations.dreamId, filter.dreamId))
      .orderBy(...NEWEST_FIRST)
      .limit(1)
      .get() ?? null
  );
}

export function listConversationPreviews(
  db: Database,
  { after, limit }: { after: Conversation | null; limit: number },
): ConversationPreview[] {
  const { id, updatedAt } = conversations;
  const lastMessageId = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversationId, id), ne(messages.text, "")))
    .orderBy(desc(messages.createdAt))
    .limit(1);
  return db
    .select({ ...getTableColumns(conversations), lastMessage: messages })
    .from(conversations)
    .leftJoin(messages, eq(messages.id, lastMessageId))
    .where(
      after ? sql`(${updatedAt}, ${id}) < (${after.updatedAt}, ${after.id})` : undefined,
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

export function insertConversation(db: Database, conversation: Conversation): void {
  db.insert(conversations).values(conversation).run();
}

export function updateConversation(
  db: Database,
  conversationId: string,
  changes: Partial<Conversation>,
): void {
  db.update(conversations).set(changes).where(eq(conversations.id, conversationId)).run();
}

/** Cascades to the conversation's messages and memory notes. */
export function deleteConversation(
  db: Database,
  index: SearchIndex,
  conversationId: string,
): void {
  const statement = db.delete(conversations).where(eq(conversations.id, conversationId));
  if (countMessages(db, conversationId) < BULK_DELETE_MESSAGE_COUNT) statement.run();
  else index.runBulkDelete(db, SEARCH_SOURCES.message, () => statement.run());
}

export function deleteAllConversations(db: Database, index: SearchIndex): void {
  index.runBulkDelete(db, SEARCH_SOURCES.message, () => db.delete(conversations).run());
}
