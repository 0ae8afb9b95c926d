import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";
import { enterPasscode, setPasscode } from "../support/passcode";

test("passcode", async ({ page }) => {
  await openHome(page);
  await page.goto("/settings/passcode");
  await expect(page.getByText("Add a passcode")).toBeVisible();
  await captureScreen(page, "passcode-off");

  await clickButton(page, "Set a passcode");
  await enterPasscode(page, "25");
  await captureScreen(page, "passcode-create");

  await setPasscode(page);
  await captureScreen(page, "passcode-on");

  await page.goto("/");
  await enterPasscode(page, "1111");
  await captureScreen(page, "passcode-wrong");

  await clickButton(page, "Get support");
  await captureScreen(page, "passcode-support");
  await clickButton(page, "Close");

  await enterPasscode(page, "1111".repeat(4));
  await captureScreen(page, "passcode-delay");

  await clickButton(page, "Forgotten passcode?");
  await captureScreen(page, "passcode-reset");
});
