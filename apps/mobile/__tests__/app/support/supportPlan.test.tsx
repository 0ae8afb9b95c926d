import { screen } from "@testing-library/react-native";
import { listPlanEntries } from "../../../db/supportPlanEntries";
import { savePlanEntry } from "../../../services/support/supportPlan";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let app;

function listSavedTexts() {
  return listPlanEntries(app.getAccount().db).map((entry) => entry.text);
}

async function writeWarningSign(text) {
  await pressControl("Add a warning sign");
  await enterText("Warning sign", text);
}

beforeEach(async () => {
  const account = await createTestAccount();
  savePlanEntry(account, {
    kind: "contact",
    text: "My sister",
    phoneNumber: "07700 900123",
  });
  app = await renderApp({ route: "/support-plan" });
});

describe("entries", () => {
  it("lists an entry after it is saved", async () => {
    await writeWarningSign("I cancel plans");

    await pressControl("Save");

    expect(screen.getByRole("button", { name: "I cancel plans" })).toBeVisible();
  });

  it("saves a suggestion", async () => {
    await pressControl("Add something that helps");
    await pressControl("A walk outside");

    await pressControl("Save");

    expect(listSavedTexts()).toEqual(["My sister", "A walk outside"]);
  });

  it("replaces an edited entry", async () => {
    await pressControl(/^My sister/);
    await enterText("Name", "  My older  sister ");

    await pressControl("Save");

    expect(listSavedTexts()).toEqual(["My older sister"]);
  });

  it("removes an entry after confirmation", async () => {
    await pressControl(/^My sister/);

    await pressControl("Remove from my plan");
    await pressControl("Remove");

    expect(listSavedTexts()).toEqual([]);
    expect(app.getPathname()).toBe("/support-plan");
  });

  it.each([
    ["Write something first", " \n"],
    ["At most 200 characters", "a".repeat(201)],
  ])("refuses invalid text with %j", async (expectedMessage, text) => {
    await writeWarningSign(text);

    await pressControl("Save");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe("contacts", () => {
  it("dials a contact", async () => {
    await pressControl("Call My sister");

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("tel:07700900123");
  });

  it("says to use another phone when the device cannot dial", async () => {
    phone.linkOpener.openUrl.mockResolvedValue(false);

    await pressControl("Call My sister");

    expect(screen.getByText(/Use this number on any phone/)).toBeVisible();
  });

  it("refuses a number that cannot be dialled", async () => {
    await pressControl(/^My sister/);
    await enterText("Phone number", "her mobile");

    await pressControl("Save");

    expect(screen.getByText("Enter one phone number, in digits")).toBeVisible();
  });
});

describe("unsaved text", () => {
  beforeEach(() => writeWarningSign("I cancel plans"));

  it("stays when the discard question is cancelled", async () => {
    await pressControl("Back");

    await pressControl("Cancel");

    expect(screen.getByDisplayValue("I cancel plans")).toBeVisible();
  });

  it("is dropped after the discard is confirmed", async () => {
    await pressControl("Back");

    await pressControl("Discard changes");

    expect(app.getPathname()).toBe("/support-plan");
    expect(listSavedTexts()).toEqual(["My sister"]);
  });

  it("is left out of the crash report of a failed save", async () => {
    phone.databaseStorage.setReadOnly(true);

    await pressControl("Save");

    const reports = phone.crashReporter.recordError.mock.calls;
    expect(reports).toHaveLength(1);
    expect(JSON.stringify(reports)).not.toContain("I cancel plans");
  });

  it("stays, with an error, when the disk is full", async () => {
    phone.databaseStorage.setReadOnly(true);

    await pressControl("Save");

    expect(screen.getByText(/has free space/)).toBeVisible();
    expect(screen.getByDisplayValue("I cancel plans")).toBeVisible();
  });
});
