import type { PickedFile } from "../../adapters/documentExchange";
import { mergeBackup } from "../../db/backup";
import {
  BACKUP_MAX_BYTES,
  BACKUP_TABLE_NAMES,
  type MergeResult,
  type ProgressListener,
} from "../../domain/backup/backup";
import { BackupError } from "../../domain/backup/backupError";
import { normalizeBackup } from "../../domain/backup/normalizeBackup";
import { parseBackup } from "../../domain/backup/parseBackup";
import { pruneReplyStore } from "../companion/recovery";
import { loadProfile } from "../profile/profile";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

/** Merges a file that the user picks. Resolves to null when the user cancels the picker. */
export async function restoreBackup(
  account: Account,
  onProgress: ProgressListener,
): Promise<MergeResult | null> {
  const file = await account.runtime.dependencies.documentExchange.pickFile();
  if (!file) return null;

  const bytes = await readFile(file, onProgress).finally(() => file.release());
  const tables = await parseBackup(bytes, onProgress);
  pruneReplyStore(account);
  const result = mergeBackup(account.db, normalizeBackup(tables, account));
  loadProfile(account);
  invalidateTables(account, BACKUP_TABLE_NAMES);
  return result;
}

async function readFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  if (file.sizeBytes > BACKUP_MAX_BYTES) throw new BackupError("file_too_large");
  await onProgress(0);
  return file.readBytes().catch(() => {
    throw new BackupError("file_unreadable");
  });
}
