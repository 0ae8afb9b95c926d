import { JOURNAL_LOGIN, openSignedIn } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

test("a result found offline opens its conversation", async ({ page, context }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.getByRole("tab", { name: "Dreams" }).click();
  await clickButton(page, "Search");
  await context.setOffline(true);

  await page.getByRole("searchbox").pressSequentially("FREEZ");
  await clickButton(page, /^Swam in the lake/);

  await expect(page.getByText(/When did you last laugh like that/)).toBeInViewport();
});

test("a double tap opens Search once", async ({ page }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await page.getByRole("tab", { name: "Companion" }).click();

  await page.getByRole("button", { name: "Search" }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await clickButton(page, "Back");

  await expect(page).toHaveURL(/\/companion$/);
});
