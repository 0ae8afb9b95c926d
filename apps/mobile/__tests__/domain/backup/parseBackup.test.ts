import fc from "fast-check";
import { describeBackupError } from "../../../domain/backup/backupError";
import { parseBackup } from "../../../domain/backup/parseBackup";
import {
  createBackupJson,
  FIXTURE_JSON,
  FIXTURE_TABLES,
} from "../../support/backupFiles";

const parseContent = (content) => parseBackup(Buffer.from(content));
const replaceFields = (fields) =>
  JSON.stringify({ ...JSON.parse(FIXTURE_JSON), ...fields });
const escapeCodeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

it.each([
  ["a byte order mark", `\ufeff${FIXTURE_JSON}`],
  ["CRLF line endings", FIXTURE_JSON.replaceAll("\n", "\r\n")],
  ["no whitespace", replaceFields({})],
  ["surrounding blank lines", `\n\n${FIXTURE_JSON}\n\n`],
  ["ASCII escapes", FIXTURE_JSON.replace(/[\u0080-\uffff]/g, escapeCodeUnit)],
  ["UTC offsets and no milliseconds", FIXTURE_JSON.replaceAll(".000Z", "+00:00")],
  ["an unknown field", replaceFields({ comment: "Old phone" })],
])("reads the same tables from a file saved with %s", async (_variant, content) => {
  expect(await parseContent(content)).toEqual(FIXTURE_TABLES);
});

it.each([
  ["an empty file", "file_empty", " \n"],
  ["UTF-16", "encoding_invalid", Buffer.from(`\ufeff${FIXTURE_JSON}`, "utf16le")],
  ["Latin-1", "encoding_invalid", Buffer.from(FIXTURE_JSON, "latin1")],
  ["an export with text before it", "json_invalid", `// Old phone\n${FIXTURE_JSON}`],
  ["plain text", "format_unknown", "Milk, eggs"],
  ["another app's JSON", "format_unknown", '{"version": 1, "entries": []}'],
  ["a newer version", "version_unsupported", replaceFields({ version: 2, tables: [] })],
  ["a missing table", "content_invalid", createBackupJson({ dreams: undefined })],
  ["an unknown table", "content_invalid", createBackupJson({ poems: [] })],
])("rejects %s with the code %s", async (_file, code, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({ code });
});

it("reports a file that is truncated at any byte as truncated", async () => {
  const bytes = Buffer.from(FIXTURE_JSON);
  const prefixes = Array.from({ length: bytes.length - 1 }, (_, index) =>
    bytes.subarray(0, index + 1),
  );

  const codes = await Promise.all(
    prefixes.map((prefix) => parseBackup(prefix).catch(({ code }) => code)),
  );

  expect(new Set(codes)).toEqual(new Set(["json_invalid"]));
});

it("rejects arbitrary JSON with a BackupError", async () => {
  await fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      await expect(parseContent(json)).rejects.toMatchObject({ name: "BackupError" });
    }),
  );
});

it("names the invalid row and field", async () => {
  const [first, second] = FIXTURE_TABLES.messages;
  const json = createBackupJson({ messages: [first, { ...second, mood: 9 }] });

  const message = await parseContent(json).catch(describeBackupError);

  expect(message).toBe('Entry 2 under Messages has a missing or unreadable "mood".');
});

it("accepts a title of 80 emoji, as the editor does", async () => {
  const dreams = [{ ...FIXTURE_TABLES.dreams[0], title: "🌙".repeat(80) }];

  const tables = await parseContent(createBackupJson({ dreams }));

  expect(tables.dreams).toEqual(dreams);
});
