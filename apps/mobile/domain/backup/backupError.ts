import { BACKUP_MAX_MEGABYTES, type BackupTableName, TABLE_LABELS } from "./backup";

const USER_MESSAGES = {
  file_too_large: `This file is larger than ${BACKUP_MAX_MEGABYTES} MB, the most Stillmere can restore.`,
  file_unreadable:
    "This file couldn't be opened. Save it to this phone, then choose it again.",
  file_empty: "This file is empty. It may not have finished downloading.",
  encoding_invalid:
    "This file isn't a Stillmere export, or it was saved again in an encoding other than UTF-8.",
  json_invalid:
    "This file is cut short or damaged. It may not have finished downloading.",
  format_unknown: "This file isn't a Stillmere export.",
  version_unsupported:
    "This file comes from a newer version of Stillmere. Update the app, then try again.",
  content_invalid: "Part of this export is missing or damaged.",
};

interface RowLocation {
  tableName: BackupTableName;
  rowIndex: number;
  fieldName: string | undefined;
}

/** A file that cannot be restored. It keeps no cause, because parse errors quote user text. */
export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(
    readonly code: keyof typeof USER_MESSAGES,
    readonly location: RowLocation | null = null,
  ) {
    super(`Backup file rejected with code ${code}`);
  }
}

export function describeBackupError({ code, location }: BackupError): string {
  if (!location) return USER_MESSAGES[code];
  const { tableName, rowIndex, fieldName } = location;
  const defect = fieldName ? `has a missing or unreadable "${fieldName}"` : "is damaged";
  return `Entry ${rowIndex + 1} under ${TABLE_LABELS[tableName]} ${defect}.`;
}
