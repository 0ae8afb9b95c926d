import { conversations, messageDrafts, messages } from "./schema/conversations";
import { dreamDrafts, dreams, interpretations } from "./schema/dreams";
import { favorites, sessionPlays } from "./schema/meditations";
import { memoryNotes } from "./schema/memoryNotes";
import { profiles } from "./schema/profiles";
import { supportPlanEntries } from "./schema/supportPlanEntries";

/** Every table, each listed after the tables that it references. */
export const TABLES = {
  profiles,
  dreams,
  dreamDrafts,
  interpretations,
  conversations,
  messages,
  messageDrafts,
  memoryNotes,
  sessionPlays,
  favorites,
  supportPlanEntries,
};

export type TableName = keyof typeof TABLES;
