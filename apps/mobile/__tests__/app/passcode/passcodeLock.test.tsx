import { screen } from "@testing-library/react-native";
import { setPasscode } from "../../../services/passcode/passcode";
import { phone } from "../../support/fixtures";
import {
  enterPasscode,
  PASSCODE,
  queryHomeTab,
  WRONG_PASSCODE,
} from "../../support/passcode";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setLifecycleState,
} from "../../support/renderApp";
import { createTestAccount, MEMBER } from "../../support/testAccount";

async function leaveApp(durationMs) {
  await setLifecycleState("background");
  await advanceTime(durationMs);
  await setLifecycleState("active");
}

async function submitAccountPassword(password) {
  await pressControl("Forgotten passcode?");
  await enterText("Password", password);
  await pressControl("Continue");
}

beforeEach(async () => setPasscode(await createTestAccount(), PASSCODE));

describe("at launch", () => {
  beforeEach(() => renderApp());

  it("shows the lock screen in place of the app", () => {
    expect(screen.getByText("Stillmere is locked")).toBeVisible();
    expect(queryHomeTab()).toBeNull();
  });

  it("unlocks with the passcode", async () => {
    await enterPasscode();

    expect(queryHomeTab()).toBeVisible();
  });

  it("unlocks after a mistyped digit is deleted", async () => {
    await pressControl("9");
    await pressControl("Delete digit");

    await enterPasscode();

    expect(queryHomeTab()).toBeVisible();
  });

  it("refuses a wrong passcode", async () => {
    await enterPasscode(WRONG_PASSCODE);

    expect(screen.getByText("Incorrect passcode")).toBeVisible();
    expect(queryHomeTab()).toBeNull();
  });

  it("disables the keypad after five wrong passcodes", async () => {
    await enterPasscode(WRONG_PASSCODE.repeat(5));

    expect(screen.getByText("Try again in 0:30")).toBeVisible();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  it("accepts the passcode after the retry delay", async () => {
    await enterPasscode(WRONG_PASSCODE.repeat(5));
    await advanceTime(31_000);

    await enterPasscode();

    expect(queryHomeTab()).toBeVisible();
  });

  it("unlocks with the account password", async () => {
    await submitAccountPassword(MEMBER.password);

    expect(screen.getByText("Passcode turned off")).toBeVisible();
    expect(queryHomeTab()).toBeVisible();
  });

  it("refuses a wrong account password", async () => {
    await submitAccountPassword("not the password");

    expect(screen.getByText(/don't match/)).toBeVisible();
    expect(queryHomeTab()).toBeNull();
  });
});

describe("after time away", () => {
  beforeEach(async () => {
    await renderApp({ route: "/support-plan/edit" });
    await enterPasscode();
    await enterText("Warning sign", "Unsaved text");
  });

  it("stays unlocked after 59 seconds", async () => {
    await leaveApp(59_000);

    expect(screen.getByDisplayValue("Unsaved text")).toBeVisible();
  });

  it("locks after a minute", async () => {
    await leaveApp(60_000);

    expect(screen.getByText("Stillmere is locked")).toBeVisible();
    expect(screen.queryByDisplayValue("Unsaved text")).toBeNull();
  });

  it("locks although the clock was set back", async () => {
    await setLifecycleState("background");
    await advanceTime(60_000);

    jest.setSystemTime(Date.now() - 55_000);
    await setLifecycleState("active");

    expect(screen.getByText("Stillmere is locked")).toBeVisible();
  });

  it("keeps unsaved text behind the lock", async () => {
    await leaveApp(60_000);

    await enterPasscode();

    expect(screen.getByDisplayValue("Unsaved text")).toBeVisible();
  });

  it("covers the screen in the app switcher", async () => {
    await setLifecycleState("inactive");

    expect(screen.getByLabelText("Stillmere is hidden")).toBeVisible();
  });
});

describe("Support while locked", () => {
  beforeEach(async () => {
    await renderApp({ route: "/support-plan" });
    await pressControl("Get support");
  });

  it("dials the emergency number", async () => {
    await pressControl(/^Call emergency services/);

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("tel:911");
  });

  it("changes the region", async () => {
    await pressControl(/^Numbers for/);

    await pressControl(/^Albania/, "radio");

    expect(screen.getByText("Call emergency services · 127")).toBeOnTheScreen();
  });

  it("runs the breathing exercise", async () => {
    await pressControl("Breathe for a minute");

    await pressControl("Begin");

    expect(screen.getByText("Breathe in")).toBeVisible();
  });

  it("does not offer the support plan", () => {
    expect(screen.queryByText("My support plan")).toBeNull();
  });
});
