import type * as z from "zod";
import {
  conversationSchema,
  messageDraftSchema,
  messageSchema,
} from "../companion/conversation";
import { dreamDraftSchema, dreamSchema, interpretationSchema } from "../dreams/dream";
import { favoriteSchema } from "../meditate/favorite";
import { sessionPlaySchema } from "../meditate/sessionPlay";
import { memoryNoteSchema } from "../memory/memoryNote";
import { profileSchema } from "../profile/profile";
import { defineSetting } from "../setting";
import { supportPlanEntrySchema } from "../support/supportPlan";
import { timestampSchema } from "../timestamp";

export const BACKUP_FORMAT = "stillmere-export";
export const BACKUP_VERSION = 1;
export const BACKUP_MAX_MEGABYTES = 100;
export const BACKUP_MAX_BYTES = BACKUP_MAX_MEGABYTES * 1_000_000;

/** db/backup.ts does not compile unless this has the tables and columns of the database. */
export const ROW_SCHEMAS = {
  profiles: profileSchema,
  dreams: dreamSchema,
  dreamDrafts: dreamDraftSchema,
  interpretations: interpretationSchema,
  conversations: conversationSchema,
  messages: messageSchema,
  messageDrafts: messageDraftSchema,
  memoryNotes: memoryNoteSchema,
  sessionPlays: sessionPlaySchema,
  favorites: favoriteSchema,
  supportPlanEntries: supportPlanEntrySchema,
};

export type BackupTableName = keyof typeof ROW_SCHEMAS;

export type BackupTables = {
  [Name in BackupTableName]: z.infer<(typeof ROW_SCHEMAS)[Name]>[];
};

export const BACKUP_TABLE_NAMES = Object.keys(ROW_SCHEMAS) as BackupTableName[];

export const TABLE_LABELS: Record<BackupTableName, string> = {
  profiles: "Profile",
  dreams: "Dreams",
  dreamDrafts: "Dream drafts",
  interpretations: "Dream reflections",
  conversations: "Conversations",
  messages: "Messages",
  messageDrafts: "Message drafts",
  memoryNotes: "Memory notes",
  sessionPlays: "Sessions played",
  favorites: "Favourites",
  supportPlanEntries: "Support plan entries",
};

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  /** Rows that the database already has, in the same or a newer version. */
  unchangedCount: number;
  /** Rows left out because a row that they require is in neither the file nor the database. */
  orphanCount: number;
}

export type MergeResult = Record<BackupTableName, MergeCounts>;

/** Called between batches, with 1 after the last. A rejection stops the work. */
export type ProgressListener = (fraction: number) => Promise<void>;

export const lastExportSetting = defineSetting({
  key: "lastExportedAt",
  schema: timestampSchema.nullable(),
  defaultValue: null,
});

export function serializeBackup(tables: BackupTables, exportedAt: string): string {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, tables };
  return JSON.stringify(backup, null, 2);
}

export function sumMergeCounts(
  result: MergeResult,
  countName: keyof MergeCounts,
): number {
  return Object.values(result).reduce((sum, counts) => sum + counts[countName], 0);
}
