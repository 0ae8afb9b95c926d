import { restoreBackup } from "../../services/backup/restoreBackup";
import { phone } from "./fixtures";

export async function runWithTimers(task) {
  const [result] = await Promise.all([task, jest.advanceTimersByTimeAsync(1000)]);
  return result;
}

export function restoreJson(account, json, onProgress = jest.fn()) {
  phone.documentExchange.setNextFile(json);
  return runWithTimers(restoreBackup(account, onProgress));
}
