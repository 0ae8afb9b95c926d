import { fireEvent, screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { BACKUP_TABLE_NAMES } from "../../../domain/backup/backup";
import { FIXTURE_JSON, MANY_FAVORITES } from "../../support/backupFiles";
import { phone } from "../../support/fixtures";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";
import { readAllRows } from "../../support/restoreJson";
import { createPendingResponse } from "../../support/server/responses";
import { createTestAccount, signInAccount } from "../../support/testAccount";

async function openProfile() {
  await createTestAccount();
  return renderApp({ route: "/profile" });
}

async function restoreFile(content, overrides) {
  phone.documentExchange.setNextFile(content, overrides);
  await pressControl(/^Restore from a file/);
  await pressControl("Choose a file");
}

describe("export", () => {
  beforeEach(openProfile);

  async function exportData() {
    await pressControl(/^Export my data/);
    await pressControl("Export");
  }

  it("shares a dated, versioned file with every table", async () => {
    await exportData();

    const [{ fileName, json }] = phone.documentExchange.sharedFiles;
    expect(fileName).toBe("stillmere-export-2027-01-08.json");
    expect(JSON.parse(json).version).toBe(1);
    expect(Object.keys(JSON.parse(json).tables)).toEqual(BACKUP_TABLE_NAMES);
  });

  it("shows the date of the last export", async () => {
    await exportData();

    expect(screen.getByText("Last export 8 Jan 2027")).toBeVisible();
  });

  it("records no date when the file cannot be written", async () => {
    phone.documentExchange.shareJsonFile.mockRejectedValueOnce(
      new Error("No space left"),
    );

    await exportData();
    await pressControl("Cancel");

    expect(screen.getByText(/free space/)).toBeVisible();
    expect(screen.getByText("Not exported yet")).toBeVisible();
  });

  it("removes leftover files at launch", async () => {
    phone.documentExchange.removeTemporaryFiles.mockClear();

    await renderApp();

    expect(phone.documentExchange.removeTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});

describe("large export", () => {
  beforeEach(async () => {
    const app = await openProfile();
    app.getAccount().db.insert(TABLES.favorites).values(MANY_FAVORITES).run();
    await pressControl(/^Export my data/);
    await fireEvent.press(screen.getByRole("button", { name: "Export" }));
    await advanceTime(1);
  });

  it("shows its progress", () => {
    expect(screen.getByText("Exporting… 25%")).toBeOnTheScreen();
  });

  it("shares nothing after Cancel", async () => {
    await pressControl("Cancel");

    expect(screen.getByText("Export cancelled")).toBeVisible();
    expect(phone.documentExchange.sharedFiles).toEqual([]);
  });
});

describe("restore", () => {
  it("shows the counts of what it added", async () => {
    await openProfile();

    await restoreFile(FIXTURE_JSON);

    expect(screen.getByLabelText("Messages, 2 added")).toBeVisible();
    expect(screen.getByLabelText("Dreams, 1 added")).toBeVisible();
  });

  it("updates a list that was opened before it", async () => {
    await createTestAccount();
    await renderApp({ route: "/dreams" });
    await pressControl("Profile", "tab");

    await restoreFile(FIXTURE_JSON);
    await pressControl("Done");
    await pressControl("Dreams", "tab");

    expect(await screen.findByText("The red door")).toBeVisible();
  });

  it("replaces onboarding when the file has a profile", async () => {
    await signInAccount();
    await renderApp();

    await restoreFile(FIXTURE_JSON);
    await pressControl("Done");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
  });

  it("shows progress while it reads the file", async () => {
    await openProfile();

    await restoreFile(FIXTURE_JSON, { readBytes: createPendingResponse });

    expect(screen.getByRole("progressbar", { name: "Checking the file" })).toBeVisible();
  });

  it("changes nothing when the user leaves while it reads the file", async () => {
    const { promise, resolve } = Promise.withResolvers();
    const app = await openProfile();
    await restoreFile(FIXTURE_JSON, { readBytes: () => promise });

    await pressControl("Back");
    resolve(Buffer.from(FIXTURE_JSON));
    await advanceTime(100);

    expect(screen.getByText("Restore cancelled. Nothing was changed.")).toBeVisible();
    expect(readAllRows(app.getAccount().db).dreams).toEqual([]);
  });

  it.each([
    ["truncated", FIXTURE_JSON.slice(0, 500), {}, /cut short/],
    ["oversized", FIXTURE_JSON, { sizeBytes: 2e8 }, /larger than 100 MB/],
    [
      "unreadable",
      "",
      { readBytes: () => Promise.reject(new Error("EIO")) },
      /couldn't be opened/,
    ],
  ])(
    "names the cause when the file is %s",
    async (_defect, content, overrides, message) => {
      await openProfile();

      await restoreFile(content, overrides);

      expect(screen.getByText(message)).toBeVisible();
    },
  );

  it("sends no crash report for a refused file", async () => {
    await openProfile();

    await restoreFile("Milk, eggs");

    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it("stays ready when the user cancels the picker", async () => {
    await openProfile();
    await pressControl(/^Restore from a file/);

    await pressControl("Choose a file");

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
    expect(screen.queryByText(/Nothing was changed/)).toBeNull();
  });
});
