import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { entityColumns } from "./columns";

export const sessionPlays = sqliteTable(
  "session_plays",
  {
    ...entityColumns,
    meditationId: text("meditation_id").notNull(),
    startedAt: text("started_at").notNull(),
    listenedSec: integer("listened_sec").notNull(),
    completed: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [index("session_plays_started_at_index").on(table.startedAt)],
);

export const favorites = sqliteTable("favorites", entityColumns);
