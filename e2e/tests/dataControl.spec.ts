import { readFileSync } from "node:fs";
import {
  JOURNAL_LOGIN,
  openHome,
  openSignedIn,
  registerAccount,
} from "../support/accounts";
import { chooseBackupFile, exportData } from "../support/backupFiles";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

const readTables = (filePath) => JSON.parse(readFileSync(filePath, "utf8")).tables;

test("an export restored into another account at onboarding exports the same entries", async ({
  page,
}) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  const exportPath = await exportData(page);
  await openSignedIn(page);

  await clickButton(page, /^Restore from a file/);
  await chooseBackupFile(page, exportPath);
  await clickButton(page, "Done");

  const restoredTables = readTables(await exportData(page));
  expect(restoredTables.messages).not.toEqual([]);
  expect(restoredTables).toEqual({
    ...readTables(exportPath),
    profiles: [expect.objectContaining({ email: "member@example.com" })],
  });
});

test("acceptance 11: deleting the account returns to Welcome, and its credentials no longer sign in", async ({
  page,
}) => {
  const login = await registerAccount();
  await openHome(page, login);
  await page.getByRole("tab", { name: "Profile" }).click();

  await clickButton(page, "Delete account");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
  await clickButton(page, "Sign in");
  await page.getByRole("textbox", { name: "Email" }).fill(login.email);
  await page.getByLabel("Password", { exact: true }).fill(login.password);
  await clickButton(page, "Sign in");
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
});
