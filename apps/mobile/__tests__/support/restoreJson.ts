import { TABLES } from "../../db/tables";
import { restoreBackup } from "../../services/backup/restoreBackup";
import { phone } from "./fixtures";

export function restoreJson(account, json, onProgress = jest.fn()) {
  phone.documentExchange.setNextFile(json);
  return restoreBackup(account, onProgress);
}

export function readAllRows(db) {
  return Object.fromEntries(
    Object.entries(TABLES).map(([name, table]) => [name, db.select().from(table).all()]),
  );
}
