import { formatISO } from "date-fns/formatISO";
import { createBackup } from "../../db/backup";
import {
  BACKUP_FORMAT,
  lastExportSetting,
  serializeBackup,
} from "../../domain/backup/backup";
import { waitForRender } from "../../lib/timeout";
import type { Account } from "../runtime";

export async function exportBackup(account: Account): Promise<void> {
  await waitForRender();
  const now = new Date();
  const fileName = `${BACKUP_FORMAT}-${formatISO(now, { representation: "date" })}.json`;
  const json = serializeBackup(createBackup(account.db), now.toISOString());

  await account.runtime.dependencies.documentExchange.shareJsonFile(fileName, json);
  await account.settings.set(lastExportSetting, now.toISOString());
}
