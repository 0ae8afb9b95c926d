import { text } from "drizzle-orm/sqlite-core";

/** Every table has these columns. Restoring an export matches rows by `id` and keeps the newer one. */
export const entityColumns = {
  id: text().primaryKey(),
  updatedAt: text("updated_at").notNull(),
};

export const createdAtColumn = { createdAt: text("created_at").notNull() };
