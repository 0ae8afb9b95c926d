import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import { PALETTES } from "../../../constants/palettes";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let app;

beforeEach(async () => {
  await createTestAccount({ displayName: "Ana", wakeHour: 7, sleepHour: 6 });
  app = await renderApp({ route: "/profile" });
});

async function editName(name) {
  await pressControl(/^Name/);
  await enterText("Name (optional)", name);
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

it.each([
  ["Sofía", "Name, Sofía"],
  ["", "Name, Add"],
])("saves the name %j", async (name, expected) => {
  await editName(name);

  await pressControl("Save");

  expect(getRow(expected)).toBeVisible();
});

it("keeps the saved name when the user discards an edit", async () => {
  await editName("Sofía");

  await pressControl("Back");
  await pressControl("Discard changes");

  expect(getRow("Name, Ana")).toBeVisible();
});

it("keeps the edit on screen when saving fails", async () => {
  await editName("Sofía");
  app.getAccount().db.run(sql`PRAGMA query_only = ON`);

  await pressControl("Save");

  expect(screen.getByText(/^That didn't work/)).toBeVisible();
  expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue("Sofía");
});

it("saves changed intentions", async () => {
  await pressControl(/^Intentions/);
  await pressControl(/^Calm/, "checkbox");
  await pressControl(/^Sleep/, "checkbox");

  await pressControl("Save");

  expect(getRow("Intentions, Sleep")).toBeVisible();
});

it("saves changed hours", async () => {
  await pressControl(/^Wake and sleep/);
  await pressControl("Wake an hour later");

  await pressControl("Save");

  expect(getRow(/^Wake and sleep, 0?8:00 – 0?6:00$/)).toBeVisible();
});

it.each(["Wake an hour earlier", "Sleep an hour later"])(
  "reports equal hours as soon as %j causes them",
  async (label) => {
    await pressControl(/^Wake and sleep/);

    await pressControl(label);

    expect(screen.getByText(/^Choose different hours/)).toBeVisible();
  },
);

it("keeps the chosen appearance across a relaunch", async () => {
  await pressControl(/^Appearance/);
  await pressControl("Ember", "radio");
  await pressControl("Dark", "radio");

  await renderApp({ route: "/profile" });

  expect(screen.getByText("Ember · Dark")).toHaveStyle({
    color: PALETTES.ember.dark.textMuted,
  });
});

it("says when the appearance could not be saved", async () => {
  await pressControl(/^Appearance/);
  phone.settingsStorage.setItem.mockRejectedValueOnce(new Error("No space left"));

  await pressControl("Ember", "radio");

  expect(screen.getByText(/^That didn't work/)).toBeVisible();
});

it.each([
  ["My support plan", "/support-plan"],
  ["Restore from a file", "/restore"],
  ["Not medical care", "/legal/notice"],
  ["Privacy policy", "/legal/privacy"],
  ["Terms of use", "/legal/terms"],
])("leads from %j to %s", async (label, expected) => {
  await pressControl(label);

  expect(app.getPathname()).toBe(expected);
});

it("opens the Support sheet", async () => {
  await pressControl("Get support now");

  expect(screen.getByRole("button", { name: /911/ })).toBeOnTheScreen();
});
