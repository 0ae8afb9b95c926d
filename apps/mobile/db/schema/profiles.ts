import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Profile } from "../../domain/profile/profile";
import { createdAtColumn, entityColumns } from "./columns";

export const profiles = sqliteTable("profiles", {
  ...entityColumns,
  ...createdAtColumn,
  email: text().notNull(),
  displayName: text("display_name"),
  intentions: text({ mode: "json" }).$type<Profile["intentions"]>().notNull(),
  wakeHour: integer("wake_hour").notNull(),
  sleepHour: integer("sleep_hour").notNull(),
  disclaimerAcceptedAt: text("disclaimer_accepted_at").notNull(),
});
