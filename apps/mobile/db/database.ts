import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A synchronous Drizzle connection or transaction. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;
