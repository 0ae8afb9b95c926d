import { TABLES } from "../../../db/tables";
import { sumMergeCounts } from "../../../domain/backup/backup";
import { getProfile } from "../../../services/profile/profile";
import {
  createBackupJson,
  FIXTURE_JSON,
  FIXTURE_TABLES,
} from "../../support/backupFiles";
import { readAllRows, restoreJson } from "../../support/restoreJson";
import {
  createTestAccount,
  flushBackgroundWork,
  signInAccount,
} from "../../support/testAccount";

const [DREAM] = FIXTURE_TABLES.dreams;
const [MESSAGE, REPLY] = FIXTURE_TABLES.messages;
const EDITED_DREAM = { ...DREAM, title: "Edited", updatedAt: "2027-01-07T00:00:00.000Z" };

let account;

beforeEach(async () => {
  account = await signInAccount();
});

describe("merge", () => {
  it("writes nothing the second time", async () => {
    await restoreJson(account, FIXTURE_JSON);

    const result = await restoreJson(account, FIXTURE_JSON);

    expect(sumMergeCounts(result, "addedCount")).toBe(0);
    expect(sumMergeCounts(result, "updatedCount")).toBe(0);
  });

  it.each([
    ["on the phone", EDITED_DREAM, DREAM, 0],
    ["in the file", DREAM, EDITED_DREAM, 1],
  ])(
    "keeps the newer entry when it is %s",
    async (_location, localDream, fileDream, updatedCount) => {
      account.db.insert(TABLES.dreams).values(localDream).run();

      const result = await restoreJson(
        account,
        createBackupJson({ dreams: [fileDream] }),
      );

      expect(readAllRows(account.db).dreams).toEqual([EDITED_DREAM]);
      expect(result.dreams).toMatchObject({ addedCount: 0, updatedCount });
    },
  );

  it("keeps the interpretation of a dream that it updates", async () => {
    await restoreJson(account, FIXTURE_JSON);

    await restoreJson(
      account,
      createBackupJson({ dreams: [EDITED_DREAM], interpretations: [] }),
    );

    expect(readAllRows(account.db).interpretations).toEqual(
      FIXTURE_TABLES.interpretations,
    );
  });

  it("keeps the newer profile made at onboarding as the only profile", async () => {
    account = await createTestAccount({ displayName: "Sam" });
    const profile = getProfile(account);

    await restoreJson(account, FIXTURE_JSON);

    expect(readAllRows(account.db).profiles).toEqual([profile]);
  });

  it("omits a draft that is older than the dream saved on the phone", async () => {
    account.db.insert(TABLES.dreams).values(EDITED_DREAM).run();
    const dreamDrafts = [{ ...FIXTURE_TABLES.dreamDrafts[0], id: DREAM.id }];

    await restoreJson(account, createBackupJson({ dreamDrafts }));

    expect(readAllRows(account.db).dreamDrafts).toEqual([]);
  });

  it.each([
    ["dreamDrafts", { description: "Written on this phone" }],
    ["messageDrafts", { text: "Written on this phone" }],
  ])("never replaces a row of %s, also with a newer one", async (tableName, content) => {
    const fileDraft = { ...FIXTURE_TABLES[tableName][0], id: "new" };
    const localDraft = {
      ...fileDraft,
      ...content,
      updatedAt: "2026-01-01T00:00:00.000Z",
    };
    account.db.insert(TABLES[tableName]).values(localDraft).run();

    await restoreJson(account, createBackupJson({ [tableName]: [fileDraft] }));

    expect(readAllRows(account.db)[tableName]).toEqual([localDraft]);
  });

  it("clears a conversation's reference to a missing dream", async () => {
    await restoreJson(account, createBackupJson({ dreams: [] }));

    expect(readAllRows(account.db).conversations).toMatchObject([{ dreamId: null }]);
  });

  it("counts the messages of a missing conversation as orphans", async () => {
    const result = await restoreJson(account, createBackupJson({ conversations: [] }));

    expect(result.messages).toMatchObject({ addedCount: 0, orphanCount: 2 });
  });

  it("marks requests that were in flight as failed", async () => {
    const messages = [
      { ...MESSAGE, status: "sending" },
      { ...REPLY, status: "streaming" },
    ];
    const interpretations = [{ ...FIXTURE_TABLES.interpretations[0], status: "pending" }];

    await restoreJson(account, createBackupJson({ messages, interpretations }));

    expect(readAllRows(account.db)).toMatchObject({
      messages: [{ status: "failed" }, { status: "failed" }],
      interpretations: [{ status: "failed" }],
    });
  });

  it("drops a reply that had no text yet", async () => {
    const messages = [MESSAGE, { ...REPLY, text: "", status: "streaming" }];

    await restoreJson(account, createBackupJson({ messages }));

    expect(readAllRows(account.db).messages).toEqual([MESSAGE]);
  });

  it("imports no entitlement and no counter", async () => {
    await flushBackgroundWork();
    const expectedSettings = account.settings.store.getState();
    const backup = {
      ...JSON.parse(FIXTURE_JSON),
      entitlement: { active: true },
      messageUsage: { usedCount: 0 },
    };

    await restoreJson(account, JSON.stringify(backup));

    expect(account.settings.store.getState()).toEqual(expectedSettings);
  });
});
