import { TABLES } from "../../../db/tables";
import { exportBackup } from "../../../services/backup/exportBackup";
import { FIXTURE_JSON, FIXTURE_TABLES, MANY_FAVORITES } from "../../support/backupFiles";
import { phone } from "../../support/fixtures";
import { readAllRows, restoreJson } from "../../support/restoreJson";
import { signInAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await signInAccount();
  account.db.insert(TABLES.favorites).values(MANY_FAVORITES).run();
});

async function exportTables(onProgress = jest.fn()) {
  await exportBackup(account, onProgress);
  return JSON.parse(phone.documentExchange.sharedFiles[0].json).tables;
}

it("exports more rows than one batch holds, in insertion order", async () => {
  const { favorites } = await exportTables();

  expect(favorites).toEqual(MANY_FAVORITES);
});

it("reports progress after each 1,000 rows", async () => {
  const onProgress = jest.fn();

  await exportTables(onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

it("omits a row that is inserted between two batches", async () => {
  await restoreJson(account, FIXTURE_JSON);
  const expectedTables = readAllRows(account.db);
  const message = { ...FIXTURE_TABLES.messages[0], id: phone.cryptography.createUuid() };
  const insertMessage = () => account.db.insert(TABLES.messages).values(message).run();

  const tables = await exportTables(jest.fn().mockImplementationOnce(insertMessage));

  expect(tables).toEqual(expectedTables);
});
