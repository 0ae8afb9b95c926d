import Sqlite from "better-sqlite3";
import { readFileSync } from "node:fs";
import path from "node:path";
import { searchEntries } from "../../db/search";
import { TABLES } from "../../db/tables";
import { parseSearchQuery } from "../../domain/search/searchQuery";
import exportV1 from "../fixtures/export-v1.json";
import { phone } from "../support/fixtures";
import { signInAccount, startRuntime } from "../support/testAccount";

// An unencrypted database at the first migration, with its search index and the rows of
// export-v1.json. It represents existing installations, so a new migration must not change it.
const FIXTURE_PATH = path.join(__dirname, "../fixtures/database-v1.sqlite");

let db;

beforeEach(async () => {
  const { userId } = await signInAccount();
  const database = phone.databaseStorage.databases.get(userId);
  database.client = new Sqlite(readFileSync(FIXTURE_PATH));
  const runtime = await startRuntime();
  db = runtime.stores.session.getState().account.db;
});

it.each(Object.keys(exportV1.tables))("reads %s from a version 1 database", (table) => {
  const rows = db.select().from(TABLES[table]).all();

  expect(rows).toMatchObject(exportV1.tables[table]);
});

it("searches a version 1 database", () => {
  const results = searchEntries(db, phone.searchIndex, parseSearchQuery("made"));

  expect(results).toMatchObject([{ text: "What made it feel like home?" }]);
});
