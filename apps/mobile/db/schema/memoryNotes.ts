import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createdAtColumn, entityColumns } from "./columns";
import { conversations } from "./conversations";

export const memoryNotes = sqliteTable("memory_notes", {
  ...entityColumns,
  ...createdAtColumn,
  text: text().notNull(),
  conversationId: text("conversation_id").references(() => conversations.id, {
    onDelete: "cascade",
  }),
});
