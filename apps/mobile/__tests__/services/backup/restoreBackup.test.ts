import { sql } from "drizzle-orm";
import fc from "fast-check";
import { TABLES } from "../../../db/tables";
import { BACKUP_MAX_BYTES } from "../../../domain/backup/backup";
import { exportBackup } from "../../../services/backup/exportBackup";
import { restoreBackup } from "../../../services/backup/restoreBackup";
import {
  createBackupJson,
  FIXTURE_JSON,
  FIXTURE_TABLES,
  MANY_FAVORITES,
} from "../../support/backupFiles";
import { phone } from "../../support/fixtures";
import { collectStatesAfterKill } from "../../support/killPoints";
import { readAllRows, restoreJson } from "../../support/restoreJson";
import { signInAccount } from "../../support/testAccount";

const [DREAM] = FIXTURE_TABLES.dreams;

let account;

beforeEach(async () => {
  account = await signInAccount();
});

function failWritesToLastTable() {
  account.db.run(sql`CREATE TRIGGER fail_insert BEFORE INSERT ON support_plan_entries
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
}

describe("round trip", () => {
  it("restores every table of a version 1 file, under this account's id and email", async () => {
    const profile = {
      ...FIXTURE_TABLES.profiles[0],
      id: account.userId,
      email: account.email,
    };

    await restoreJson(account, FIXTURE_JSON);

    expect(readAllRows(account.db)).toEqual({ ...FIXTURE_TABLES, profiles: [profile] });
  });

  it("restores exactly what was exported, for any text", async () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: "binary", minLength: 1 }),
      fc.constantFrom("007", "1e3", "null", "true", '["a"]', "\\u0041", "a\0b", "'; --"),
    );
    await restoreJson(account, FIXTURE_JSON);

    await fc.assert(
      fc.asyncProperty(textArbitrary, fc.boolean(), async (text, flagged) => {
        const { db } = account;
        db.update(TABLES.messages).set({ text, flagged }).run();
        db.update(TABLES.dreams)
          .set({ title: text, tags: [text] })
          .run();
        db.update(TABLES.interpretations)
          .set({ symbols: [{ symbol: text, reflection: text }] })
          .run();
        const expectedTables = readAllRows(db);

        await exportBackup(account, jest.fn());
        Object.values(TABLES).forEach((table) => db.delete(table).run());
        await restoreJson(account, phone.documentExchange.sharedFiles.at(-1).json);

        expect(readAllRows(db)).toEqual(expectedTables);
      }),
    );
  });
});

describe("transaction", () => {
  it("changes nothing when the last write fails", async () => {
    failWritesToLastTable();

    await expect(restoreJson(account, FIXTURE_JSON)).rejects.toMatchObject({
      message: expect.stringMatching(/disk is full/),
    });

    expect(Object.values(readAllRows(account.db)).flat()).toEqual([]);
  });

  it("restores every table or none when the app is killed at any step", async () => {
    const filledTableCounts = await collectStatesAfterKill({
      arrange: () => FIXTURE_JSON,
      action: restoreJson,
      readState: ({ db }) =>
        Object.values(readAllRows(db)).filter((rows) => rows.length > 0).length,
    });

    // Onboarding has filled `profiles`.
    expect(filledTableCounts).toEqual([1, Object.keys(TABLES).length]);
  });

  it("changes nothing when it is stopped after validation", async () => {
    const onProgress = async (fraction) => {
      if (fraction === 1) throw new Error("Stopped");
    };

    await expect(restoreJson(account, FIXTURE_JSON, onProgress)).rejects.toThrow(
      "Stopped",
    );

    expect(Object.values(readAllRows(account.db)).flat()).toEqual([]);
  });

  it("keeps every write that other code makes during a restore that fails", async () => {
    failWritesToLastTable();
    const addFavorite = jest.fn((fraction) =>
      account.db
        .insert(TABLES.favorites)
        .values({ id: `at-${fraction}`, updatedAt: DREAM.updatedAt })
        .run(),
    );

    const restore = restoreJson(
      account,
      createBackupJson({ favorites: MANY_FAVORITES }),
      addFavorite,
    );

    await expect(restore).rejects.toBeDefined();
    expect(readAllRows(account.db).favorites).toHaveLength(addFavorite.mock.calls.length);
  });
});

describe("large files", () => {
  it("restores more rows than one batch holds", async () => {
    await restoreJson(account, createBackupJson({ favorites: MANY_FAVORITES }));

    expect(readAllRows(account.db).favorites).toEqual(MANY_FAVORITES);
  });

  it("reports progress after each 1,000 rows", async () => {
    const fractions = [];

    await restoreJson(
      account,
      createBackupJson({ favorites: MANY_FAVORITES }),
      (fraction) => fractions.push(fraction),
    );

    expect(fractions).toEqual([0, expect.closeTo(0.4), expect.closeTo(0.8), 1]);
  });

  it("releases the unencrypted copy before validation ends", async () => {
    const file = phone.documentExchange.setNextFile(FIXTURE_JSON);
    const onProgress = jest.fn(() => file.release.mock.calls.length);

    await restoreBackup(account, onProgress);

    expect(onProgress).toHaveLastReturnedWith(1);
  });

  it("releases a file over 100 MB without reading it", async () => {
    const file = phone.documentExchange.setNextFile("", {
      sizeBytes: BACKUP_MAX_BYTES + 1,
    });

    const restore = restoreBackup(account, jest.fn());

    await expect(restore).rejects.toMatchObject({ code: "file_too_large" });
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.release).toHaveBeenCalled();
  });
});
