import { openHome } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { enterPasscode, setPasscode } from "../support/passcode";

test("a locked screen takes no keyboard focus until the passcode is entered", async ({
  page,
}) => {
  await openHome(page);
  await setPasscode(page);
  await page.goto("/support-plan/edit");
  const field = page.getByLabel("Warning sign", { exact: true });

  await field.focus();
  await expect(field).not.toBeFocused();

  await enterPasscode(page);
  await field.click();
  await expect(field).toBeFocused();
});
