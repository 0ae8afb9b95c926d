import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type {
  Conversation,
  ConversationMessage,
} from "../../domain/companion/conversation";
import type { Mood } from "../../domain/companion/mood";
import { createdAtColumn, entityColumns } from "./columns";
import { dreams } from "./dreams";

export const conversations = sqliteTable(
  "conversations",
  {
    ...entityColumns,
    ...createdAtColumn,
    title: text().notNull(),
    origin: text().$type<Conversation["origin"]>().notNull(),
    dreamId: text("dream_id").references(() => dreams.id, { onDelete: "set null" }),
    perspective: text().$type<Conversation["perspective"]>().notNull(),
  },
  (table) => [
    index("conversations_updated_at_index").on(table.updatedAt, table.id),
    index("conversations_dream_id_index").on(table.dreamId),
  ],
);

/** SQLite uses a partial index only for a query that repeats its condition literally. */
export const IS_MESSAGE_IN_FLIGHT = sql`status in ('sending', 'streaming')`;

export const messages = sqliteTable(
  "messages",
  {
    ...entityColumns,
    ...createdAtColumn,
    conversationId: text("conversation_id")
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    role: text().$type<ConversationMessage["role"]>().notNull(),
    text: text().notNull(),
    mood: integer().$type<Mood>(),
    status: text().$type<ConversationMessage["status"]>().notNull(),
    flagged: integer({ mode: "boolean" }).notNull(),
    offeredMeditationId: text("offered_meditation_id"),
  },
  (table) => [
    index("messages_conversation_index").on(
      table.conversationId,
      table.createdAt,
      table.id,
    ),
    index("messages_created_at_index").on(table.createdAt, table.mood),
    index("messages_in_flight_index").on(table.status).where(IS_MESSAGE_IN_FLIGHT),
  ],
);

export const messageDrafts = sqliteTable("message_drafts", {
  ...entityColumns,
  text: text().notNull(),
  mood: integer().$type<Mood>(),
});
