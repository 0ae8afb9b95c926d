import { readFileSync } from "node:fs";
import path from "node:path";
import { openHome, registerAccount } from "../support/accounts";
import { chooseBackupFile } from "../support/backupFiles";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";

const FIXTURE_PATH = path.join(
  __dirname,
  "../../apps/mobile/__tests__/fixtures/export-v1.json",
);

/** Holds an export or restore at its next progress report, by dropping `waitForRender`'s timer. */
function pauseProgress(page) {
  return page.evaluate(() => {
    const startTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs) =>
      delayMs === 16 ? 0 : startTimer(callback, delayMs);
  });
}

test.beforeEach(async ({ page }) => {
  await openHome(page, await registerAccount());
  await page.getByRole("tab", { name: "Profile" }).click();
});

test("restore", async ({ page }) => {
  await clickButton(page, "Restore from a file");
  await captureScreen(page, "data-restore");
  const buffer = readFileSync(FIXTURE_PATH).subarray(0, 500);
  await chooseBackupFile(page, {
    name: "export.json",
    mimeType: "application/json",
    buffer,
  });
  await captureScreen(page, "data-restore-truncated");
  await chooseBackupFile(page, FIXTURE_PATH);
  await captureScreen(page, "data-restore-done");

  await clickButton(page, "Done");
  await clickButton(page, "Restore from a file");
  await chooseBackupFile(page, FIXTURE_PATH);
  await captureScreen(page, "data-restore-unchanged");

  await clickButton(page, "Done");
  await clickButton(page, "Restore from a file");
  await page.evaluate(() => {
    File.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => (globalThis.finishReading = resolve));
      return Blob.prototype.arrayBuffer.call(this);
    };
  });
  await chooseBackupFile(page, FIXTURE_PATH);
  await captureScreen(page, "data-restore-progress");
  await pauseProgress(page);
  await page.evaluate(() => globalThis.finishReading());
  await captureScreen(page, "data-restore-merging");
});

test("export progress", async ({ page }) => {
  await clickButton(page, /^Export my data/);
  await pauseProgress(page);
  await clickButton(page, "Export");
  await captureScreen(page, "data-export-progress");
});

test("export and delete", async ({ page, context }) => {
  await clickButton(page, /^Export my data/);
  await captureScreen(page, "data-export");
  await clickButton(page, "Export");
  await captureScreen(page, "data-exported");

  await page.route(`${API_URL}/account`, (route) => route.abort());
  await clickButton(page, "Delete account");
  await captureScreen(page, "data-delete");
  await clickButton(page, "Delete account");
  await page
    .getByText(/couldn't confirm/)
    .first()
    .hover();
  await captureScreen(page, "data-delete-unconfirmed");
  await context.setOffline(true);
  await captureScreen(page, "data-delete-offline");
});
