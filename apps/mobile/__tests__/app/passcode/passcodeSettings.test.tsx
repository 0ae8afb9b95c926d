import { screen } from "@testing-library/react-native";
import { setPasscode } from "../../../services/passcode/passcode";
import { phone } from "../../support/fixtures";
import {
  enterPasscode,
  PASSCODE,
  queryHomeTab,
  WRONG_PASSCODE,
} from "../../support/passcode";
import { pressControl, renderApp, simulateEvent } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

const NEW_PASSCODE = "0912";

describe("with no passcode", () => {
  beforeEach(async () => {
    await createTestAccount();
    await renderApp({ route: "/profile" });
    await pressControl("Passcode, Off");
    await pressControl("Set a passcode");
  });

  it("locks the next launch after two matching entries", async () => {
    await enterPasscode(PASSCODE.repeat(2));

    await renderApp();

    expect(screen.getByText("Stillmere is locked")).toBeVisible();
  });

  it("enables app switcher protection with the passcode", async () => {
    await enterPasscode(PASSCODE.repeat(2));

    expect(phone.screenPrivacy.isProtected()).toBe(true);
  });

  it("starts again when the entries differ", async () => {
    await enterPasscode(PASSCODE + WRONG_PASSCODE);

    expect(screen.getByText("Those didn't match. Start again.")).toBeVisible();
  });

  it("returns to the overview on Android's back action", async () => {
    await simulateEvent(() => phone.backButton.press());

    expect(screen.getByText("Add a passcode")).toBeVisible();
  });

  it("stays off, with an error, when secure storage fails", async () => {
    phone.secureStorage.setItem.mockRejectedValueOnce(new Error("Keychain unavailable"));

    await enterPasscode(PASSCODE.repeat(2));

    expect(screen.getByText(/That didn't work/)).toBeVisible();
    expect(phone.screenPrivacy.isProtected()).toBe(false);
  });
});

describe("with a passcode", () => {
  beforeEach(async () => {
    await setPasscode(await createTestAccount(), PASSCODE);
    await renderApp({ route: "/settings/passcode" });
    await enterPasscode();
  });

  it("unlocks with the new passcode after a change", async () => {
    await pressControl("Change passcode");
    await enterPasscode(PASSCODE + NEW_PASSCODE.repeat(2));
    await renderApp();

    await enterPasscode(NEW_PASSCODE);

    expect(queryHomeTab()).toBeVisible();
  });

  it("launches unlocked after the passcode is turned off", async () => {
    await pressControl("Turn off passcode");
    await enterPasscode();

    await renderApp();

    expect(queryHomeTab()).toBeVisible();
  });

  it("disables app switcher protection with the passcode", async () => {
    await pressControl("Turn off passcode");

    await enterPasscode();

    expect(phone.screenPrivacy.isProtected()).toBe(false);
  });

  it.each(["Change passcode", "Turn off passcode"])(
    "requires the current passcode for %j",
    async (action) => {
      await pressControl(action);

      await enterPasscode(WRONG_PASSCODE);

      expect(screen.getByText("Incorrect passcode")).toBeVisible();
    },
  );
});
