import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import migrations from "../../db/migrations/migrations";
import { enterCode, submitSignUp } from "../support/accountSteps";
import { storeConversation } from "../support/conversations";
import { phone, server } from "../support/fixtures";
import { pressControl, renderApp } from "../support/renderApp";
import { createTestAccount } from "../support/testAccount";

function getDatabaseClient() {
  const [{ client }] = phone.databaseStorage.databases.values();
  return client;
}

function addFailingMigration() {
  const { journal } = migrations;
  const entry = { idx: 9999, when: Number.MAX_SAFE_INTEGER };
  jest.replaceProperty(journal, "entries", [...journal.entries, entry]);
  jest.replaceProperty(migrations, "migrations", {
    ...migrations.migrations,
    m9999: "DROP TABLE messages;--> statement-breakpoint DROP TABLE no_such_table;",
  });
}

function replaceDatabaseKey({ userId }) {
  phone.secureStorage.items.set(`databaseKey.${userId}`, "0".repeat(64));
}

describe.each([
  ["a migration fails", addFailingMigration],
  ["the database key is wrong", replaceDatabaseKey],
])("when %s", (_cause, injectFault) => {
  beforeEach(async () => {
    const account = await createTestAccount();
    storeConversation(account, ["I feel stuck"]);
    injectFault(account);
  });

  it("shows the failure screen", async () => {
    await renderApp();

    expect(screen.getByText("Your writing didn't open")).toBeVisible();
  });

  it("reports the error", async () => {
    await renderApp();

    expect(phone.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });

  it("changes no byte of the database", async () => {
    const expected = getDatabaseClient().serialize();

    await renderApp();

    expect(getDatabaseClient().serialize().equals(expected)).toBe(true);
  });
});

describe("the failure screen", () => {
  let app;

  beforeEach(async () => {
    await createTestAccount();
    addFailingMigration();
    app = await renderApp();
  });

  it("says when a retry failed too", async () => {
    await pressControl("Try again");

    expect(screen.getByText("Your writing still didn't open")).toBeVisible();
  });

  it("opens the Support sheet", async () => {
    await pressControl("Get support now");

    expect(screen.getByRole("button", { name: /911/ })).toBeOnTheScreen();
  });

  it("signs out to Welcome", async () => {
    await pressControl("Sign out");

    expect(app.getPathname()).toBe("/welcome");
  });
});

it("opens the account after a retry when secure storage was locked", async () => {
  await createTestAccount();
  phone.secureStorage.getItem.mockRejectedValueOnce(
    new Error("User interaction is not allowed"),
  );
  await renderApp();

  await pressControl("Try again");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});

describe("when the disk is full at sign-up", () => {
  beforeEach(async () => {
    const { open } = phone.databaseStorage;
    jest
      .spyOn(phone.databaseStorage, "open")
      .mockImplementationOnce(async (name, hexKey) => {
        const connection = await open(name, hexKey);
        connection.db.all(sql`PRAGMA max_page_count = 8`);
        return connection;
      });
    await renderApp({ route: "/sign-up" });
    await submitSignUp();
    await enterCode();
  });

  it("asks for free space", () => {
    expect(screen.getByText(/Check that this phone has free space/)).toBeVisible();
  });

  it("continues to onboarding without another code once there is space", async () => {
    getDatabaseClient().pragma("max_page_count = 1000");

    await pressControl("Try again");

    expect(await screen.findByText("What should we call you?")).toBeVisible();
    expect(server.getRequests("POST /auth/verify")).toHaveLength(1);
  });

  it("relaunches signed out", async () => {
    const app = await renderApp();

    expect(app.getPathname()).toBe("/welcome");
  });
});
