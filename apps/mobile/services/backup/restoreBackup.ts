import type { PickedFile } from "../../adapters/documentExchange";
import { mergeBackup } from "../../db/backup";
import {
  BACKUP_MAX_BYTES,
  BACKUP_TABLE_NAMES,
  type MergeResult,
} from "../../domain/backup/backup";
import { BackupError } from "../../domain/backup/backupError";
import { normalizeBackup } from "../../domain/backup/normalizeBackup";
import { parseBackup } from "../../domain/backup/parseBackup";
import { waitForRender } from "../../lib/timeout";
import { loadProfile } from "../profile/profile";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

/** The part of the progress range that validation covers. The merge is one final step. */
const VALIDATION_FRACTION = 0.8;

/** Merges a file that the user picks. Resolves to null when the user cancels the picker. */
export async function restoreBackup(
  account: Account,
  onProgress: (fraction: number) => void,
): Promise<MergeResult | null> {
  const file = await account.runtime.dependencies.documentExchange.pickFile();
  if (!file) return null;

  async function showValidationProgress(fraction: number): Promise<void> {
    onProgress(fraction * VALIDATION_FRACTION);
    await waitForRender();
  }

  await showValidationProgress(0);
  const tables = await parseBackup(await readFile(file), showValidationProgress);
  await showValidationProgress(1);
  if (account.signal.aborted) return null;

  const result = mergeBackup(account.db, normalizeBackup(tables, account));
  loadProfile(account);
  invalidateTables(account, BACKUP_TABLE_NAMES);
  return result;
}

async function readFile(file: PickedFile): Promise<Uint8Array> {
  try {
    if (file.byteCount > BACKUP_MAX_BYTES) throw new BackupError("file_too_large");
    return await file.readBytes().catch(() => {
      throw new BackupError("file_unreadable");
    });
  } finally {
    file.release();
  }
}
