import { screen } from "@testing-library/react-native";
import { findProfile } from "../../../db/profiles";
import { acceptNoticeAndBegin, skipToRhythmStep } from "../../support/accountSteps";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { signInAccount } from "../../support/testAccount";

let app;

beforeEach(async () => {
  await signInAccount();
  app = await renderApp();
});

it("saves the answers of all three steps", async () => {
  await enterText("Name (optional)", " Ana ");
  await pressControl("Continue");
  await pressControl(/^Focus/, "checkbox");
  await pressControl(/^Calm/, "checkbox");
  await pressControl("Continue");
  await pressControl("Wake an hour earlier");
  await pressControl("Sleep an hour later");

  await acceptNoticeAndBegin();

  expect(findProfile(app.getAccount().db)).toMatchObject({
    displayName: "Ana",
    intentions: ["calm", "focus"],
    wakeHour: 6,
    sleepHour: 0,
  });
});

it("keeps a step's answers after going back", async () => {
  await pressControl("Continue");
  await pressControl(/^Sleep/, "checkbox");

  await pressControl("Back");
  await pressControl("Continue");

  expect(screen.getByRole("checkbox", { name: /^Sleep/ })).toBeChecked();
});

it("refuses a name of more than 40 characters", async () => {
  await enterText("Name (optional)", "a".repeat(41));

  await pressControl("Continue");

  expect(screen.getByText("At most 40 characters")).toBeVisible();
  expect(app.getPathname()).toBe("/name");
});

it("refuses equal wake and sleep hours", async () => {
  await skipToRhythmStep();
  for (let count = 0; count < 8; count++) await pressControl("Wake an hour earlier");

  await acceptNoticeAndBegin();

  expect(screen.getByText(/^Choose different hours/)).toBeVisible();
  expect(findProfile(app.getAccount().db)).toBeNull();
});

it("saves no profile until the notice is accepted", async () => {
  await skipToRhythmStep();

  await pressControl("Begin");

  expect(findProfile(app.getAccount().db)).toBeNull();
});

it("lets the user accept a skipped notice in a sheet", async () => {
  await skipToRhythmStep();
  await pressControl("Begin");
  await screen.findByText("One thing to confirm");

  await acceptNoticeAndBegin();

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

it("shows hours on the device's 12-hour clock", async () => {
  phone.localization.getLocale.mockReturnValue({
    languageTag: "en-US",
    regionCode: "US",
    uses24HourClock: false,
  });

  await renderApp({ route: "/rhythm" });

  expect(screen.getByText(/^11:00\sPM$/)).toBeVisible();
});

it("offers to restore from a file", async () => {
  await pressControl(/^Restore from a file/);

  expect(app.getPathname()).toBe("/restore");
});

it("offers to sign out", async () => {
  await pressControl("Sign out");
  await pressControl("Sign out");

  expect(app.getPathname()).toBe("/welcome");
});

it("mentions no earlier writing to a new account", () => {
  expect(screen.queryByText(/earlier phone/)).toBeNull();
});

it("explains that a database whose key is gone was kept", async () => {
  await phone.secureStorage.removeItem(`databaseKey.${app.getAccount().userId}`);

  await renderApp();

  expect(screen.getByText(/earlier phone couldn't be unlocked/)).toBeVisible();
});
