import { serializeBackup } from "../../domain/backup/backup";
import exportV1 from "../fixtures/export-v1.json";

export const FIXTURE_TABLES = exportV1.tables;
export const FIXTURE_JSON = JSON.stringify(exportV1, null, 2);
export const MANY_FAVORITES = Array.from({ length: 2500 }, (_, index) => ({
  id: `meditation-${index}`,
  updatedAt: exportV1.exportedAt,
}));

/** Returns the fixture's JSON, with `tables` replacing the tables of the same name. */
export function createBackupJson(tables) {
  return serializeBackup({ ...FIXTURE_TABLES, ...tables }, exportV1.exportedAt);
}
