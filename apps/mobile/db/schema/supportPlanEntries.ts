import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { SupportPlanEntry } from "../../domain/support/supportPlan";
import { createdAtColumn, entityColumns } from "./columns";

export const supportPlanEntries = sqliteTable("support_plan_entries", {
  ...entityColumns,
  ...createdAtColumn,
  kind: text().$type<SupportPlanEntry["kind"]>().notNull(),
  text: text().notNull(),
  phoneNumber: text("phone_number"),
});
