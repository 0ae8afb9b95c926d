import { JOURNAL_LOGIN, openSignedIn } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { test } from "../support/fixtures";

test("search", async ({ page }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.getByRole("tab", { name: "Dreams" }).click();
  await clickButton(page, "Search");
  await captureScreen(page, "search-empty");

  await page.getByRole("searchbox").fill("wat");
  await captureScreen(page, "search-results");

  await page.getByRole("searchbox").fill("zeppelin");
  await captureScreen(page, "search-no-results");
});
