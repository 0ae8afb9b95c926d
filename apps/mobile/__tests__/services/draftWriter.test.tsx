import { TABLES } from "../../db/tables";
import { signOut } from "../../services/auth/session";
import { phone } from "../support/fixtures";
import { advanceTime, enterText, renderApp, simulateEvent } from "../support/renderApp";
import { createTestAccount, signInAccount } from "../support/testAccount";

describe.each([
  {
    table: "messageDrafts",
    column: "text",
    route: "/conversation/new",
    label: "Message",
  },
  {
    table: "dreamDrafts",
    column: "description",
    route: "/dream/edit",
    label: "What happened?",
  },
])("a write to $table", ({ table, column, route, label }) => {
  let account;

  const listDraftTexts = ({ db }) =>
    db
      .select()
      .from(TABLES[table])
      .all()
      .map((draft) => draft[column]);

  async function enterTexts(texts, intervalMs) {
    for (const text of texts) {
      await enterText(label, text);
      await advanceTime(intervalMs);
    }
  }

  beforeEach(async () => {
    await createTestAccount();
    account = (await renderApp({ route })).getAccount();
  });

  it("is not postponed by continuous typing", async () => {
    await enterTexts(["H", "Ha", "Hal", "Half"], 200);

    expect(listDraftTexts(account)).toEqual([expect.stringMatching(/^Ha/)]);
  });

  it("that is pending completes at sign-out", async () => {
    await enterText(label, "Half");

    await simulateEvent(() => signOut(account));

    expect(listDraftTexts(await signInAccount())).toEqual(["Half"]);
  });

  it("that keeps failing is reported once", async () => {
    phone.databaseStorage.setReadOnly(true);

    await enterTexts(["H", "Ha"], 1000);

    expect(phone.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });
});
