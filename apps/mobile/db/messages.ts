import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  lte,
  or,
  type SQL,
} from "drizzle-orm";
import type { ConversationMessage } from "../domain/companion/conversation";
import { getCurrentTimestamp } from "../domain/timestamp";
import type { Database } from "./database";
import { IS_MESSAGE_IN_FLIGHT, messages } from "./schema/conversations";

const PAGE_SIZE = 30;

export interface MessageWindow {
  /** Oldest first, up to the conversation's last message. */
  messages: ConversationMessage[];
  hasOlderMessages: boolean;
}

function listNewestFirst(
  db: Database,
  conversationId: string,
  limit: number,
  condition?: SQL,
): ConversationMessage[] {
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), condition))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit)
    .all();
}

export function findMessage(db: Database, messageId: string): ConversationMessage | null {
  return db.select().from(messages).where(eq(messages.id, messageId)).get() ?? null;
}

export function findLastMessage(
  db: Database,
  conversationId: string,
  role?: ConversationMessage["role"],
): ConversationMessage | null {
  return (
    listNewestFirst(db, conversationId, 1, role && eq(messages.role, role))[0] ?? null
  );
}

/** Returns the last `limit` messages, oldest first. `until` is an inclusive timestamp. */
export function listRecentMessages(
  db: Database,
  conversationId: string,
  { limit, until }: { limit: number; until?: string },
): ConversationMessage[] {
  const condition = until ? lte(messages.createdAt, until) : undefined;
  return listNewestFirst(db, conversationId, limit, condition).reverse();
}

/** Reads the page that ends at the timestamp `until`, and all later messages. */
export function readMessageWindow(
  db: Database,
  conversationId: string,
  until: string,
): MessageWindow {
  const page = listRecentMessages(db, conversationId, { limit: PAGE_SIZE + 1, until });
  const hasOlderMessages = page.length > PAGE_SIZE;
  const since = page[hasOlderMessages ? 1 : 0]?.createdAt ?? "";
  return {
    hasOlderMessages,
    messages: db
      .select()
      .from(messages)
      .where(
        and(eq(messages.conversationId, conversationId), gte(messages.createdAt, since)),
      )
      .orderBy(asc(messages.createdAt), asc(messages.id))
      .all(),
  };
}

export function countMessages(db: Database, conversationId: string): number {
  const row = db
    .select({ rowCount: count() })
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .get();
  return row?.rowCount ?? 0;
}

export function hasFlagOrMeditationOffer(db: Database, conversationId: string): boolean {
  const condition = or(
    eq(messages.flagged, true),
    isNotNull(messages.offeredMeditationId),
  );
  return listNewestFirst(db, conversationId, 1, condition).length > 0;
}

export function insertMessage(db: Database, message: ConversationMessage): void {
  db.insert(messages).values(message).run();
}

export function updateMessages(
  db: Database,
  messageIds: string[],
  changes: Partial<ConversationMessage>,
): void {
  db.update(messages)
    .set({ ...changes, updatedAt: getCurrentTimestamp() })
    .where(inArray(messages.id, messageIds))
    .run();
}

/** Marks the messages in flight as failed, and deletes those replies that have no text. */
export function failMessagesInFlight(db: Database, conversationId?: string): void {
  const isInFlight = and(
    IS_MESSAGE_IN_FLIGHT,
    conversationId ? eq(messages.conversationId, conversationId) : undefined,
  );
  for (const { id, text } of db.select().from(messages).where(isInFlight).all()) {
    if (text.trim() === "") db.delete(messages).where(eq(messages.id, id)).run();
    else updateMessages(db, [id], { status: "failed" });
  }
}
