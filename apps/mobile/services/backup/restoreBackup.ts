import type { PickedFile } from "../../adapters/documentExchange";
import { mergeBackup } from "../../db/backup";
import {
  BACKUP_MAX_BYTES,
  BACKUP_TABLE_NAMES,
  type BackupTables,
  type MergeResult,
  type ProgressListener,
} from "../../domain/backup/backup";
import { BackupError } from "../../domain/backup/backupError";
import { normalizeBackup } from "../../domain/backup/normalizeBackup";
import { parseBackup } from "../../domain/backup/parseBackup";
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

  const tables = await parseFile(file, onProgress).finally(() => file.release());
  const result = mergeBackup(account.db, normalizeBackup(tables, account));
  loadProfile(account);
  invalidateTables(account, BACKUP_TABLE_NAMES);
  return result;
}

async function parseFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<BackupTables> {
  if (file.byteCount > BACKUP_MAX_BYTES) throw new BackupError("file_too_large");
  await onProgress(0);
  const bytes = await file.readBytes().catch(() => {
    throw new BackupError("file_unreadable");
  });
  return parseBackup(bytes, onProgress);
}
