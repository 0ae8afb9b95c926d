import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { DreamEntry, Interpretation } from "../../domain/dreams/dream";
import { createdAtColumn, entityColumns } from "./columns";

const editableColumns = {
  title: text().notNull(),
  description: text().notNull(),
  dreamDate: text("dream_date").notNull(),
  wakeEmotion: text("wake_emotion").$type<DreamEntry["wakeEmotion"]>().notNull(),
  recurring: integer({ mode: "boolean" }).notNull(),
  tags: text({ mode: "json" }).$type<string[]>().notNull(),
  lifeContext: text("life_context").notNull(),
};

export const dreams = sqliteTable(
  "dreams",
  { ...entityColumns, ...createdAtColumn, ...editableColumns },
  (table) => [index("dreams_date_index").on(table.dreamDate, table.createdAt, table.id)],
);

export const dreamDrafts = sqliteTable("dream_drafts", {
  ...entityColumns,
  ...editableColumns,
});

export const interpretations = sqliteTable(
  "interpretations",
  {
    ...entityColumns,
    ...createdAtColumn,
    dreamId: text("dream_id")
      .notNull()
      .references(() => dreams.id, { onDelete: "cascade" }),
    symbols: text({ mode: "json" }).$type<Interpretation["symbols"]>().notNull(),
    themes: text({ mode: "json" }).$type<string[]>().notNull(),
    wakingLinks: text("waking_links").notNull(),
    questions: text({ mode: "json" }).$type<string[]>().notNull(),
    sourceDescription: text("source_description").notNull(),
    status: text().$type<Interpretation["status"]>().notNull(),
  },
  (table) => [index("interpretations_dream_id_index").on(table.dreamId, table.status)],
);
