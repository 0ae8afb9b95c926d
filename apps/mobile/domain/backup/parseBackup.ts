import * as z from "zod";
import {
  BACKUP_FORMAT,
  BACKUP_TABLE_NAMES,
  BACKUP_VERSION,
  type BackupTableName,
  type BackupTables,
  type ProgressListener,
  ROW_SCHEMAS,
} from "./backup";
import { BackupError } from "./backupError";

const PROGRESS_INTERVAL_ROWS = 1000;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});
const bodySchema = z.object({
  tables: z.record(z.enum(BACKUP_TABLE_NAMES), z.array(z.unknown())),
});

/** Validates an export file, or rejects with a `BackupError`. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<BackupTables> {
  const tables = parseTables(parseJson(decodeText(bytes)));
  const totalCount = Object.values(tables).reduce((sum, rows) => sum + rows.length, 0);
  let parsedCount = 0;

  for (const tableName of BACKUP_TABLE_NAMES) {
    const rows = tables[tableName];
    for (const [rowIndex, row] of rows.entries()) {
      const result = ROW_SCHEMAS[tableName].safeParse(row);
      if (!result.success) {
        const fieldName = result.error.issues[0]?.path.join(".");
        throw new BackupError("content_invalid", { tableName, rowIndex, fieldName });
      }
      rows[rowIndex] = result.data;
      parsedCount += 1;
      if (parsedCount % PROGRESS_INTERVAL_ROWS === 0)
        await onProgress?.(parsedCount / totalCount);
    }
  }
  await onProgress?.(1);
  return tables as BackupTables;
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file truncated inside a character is not an encoding error.
    return new TextDecoder("utf-8", { fatal: true })
      .decode(bytes, { stream: true })
      .trim();
  } catch {
    throw new BackupError("encoding_invalid");
  }
}

function parseJson(text: string): unknown {
  if (text === "") throw new BackupError("file_empty");
  try {
    return JSON.parse(text);
  } catch {
    const isDamagedJson = text.startsWith("{") || text.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError(isDamagedJson ? "json_invalid" : "format_unknown");
  }
}

function parseTables(json: unknown): Record<BackupTableName, unknown[]> {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("format_unknown");
  if (header.data.version > BACKUP_VERSION) throw new BackupError("version_unsupported");

  const body = bodySchema.safeParse(json);
  if (!body.success) throw new BackupError("content_invalid");
  return body.data.tables;
}
