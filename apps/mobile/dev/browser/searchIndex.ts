import type { SearchIndex } from "../../adapters/searchIndex";

export const browserSearchIndex: SearchIndex = { prepare: () => undefined };
