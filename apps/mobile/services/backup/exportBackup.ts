import { createBackup } from "../../db/backup";
import {
  BACKUP_FORMAT,
  lastExportSetting,
  type ProgressListener,
  serializeBackup,
} from "../../domain/backup/backup";
import { toCalendarDate } from "../../domain/calendarDate";
import type { Account } from "../runtime";

export async function exportBackup(
  account: Account,
  onProgress: ProgressListener,
): Promise<void> {
  const now = new Date();
  const fileName = `${BACKUP_FORMAT}-${toCalendarDate(now)}.json`;
  const tables = await createBackup(account.db, onProgress);
  const json = serializeBackup(tables, now.toISOString());

  await account.runtime.dependencies.documentExchange.shareJsonFile(fileName, json);
  await account.settings.set(lastExportSetting, now.toISOString());
}
