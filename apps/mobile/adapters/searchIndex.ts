import type { Database } from "../db/database";

export interface SearchIndex {
  prepare(db: Database): void;
}

export const fullTextSearchIndex: SearchIndex = { prepare: () => undefined };
