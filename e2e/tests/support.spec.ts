import { openHome } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

test("the emergency button needs no scrolling in a short window", async ({ page }) => {
  await openHome(page);
  // The height of a 320 × 568 phone, divided by a text scale of 2.
  await page.setViewportSize({ width: 320, height: 284 });
  await page.goto("/conversation/new");

  await clickButton(page, "Support");

  const callButton = page.getByRole("button", { name: /^Call emergency services/ });
  await expect(callButton).toBeInViewport({ ratio: 1 });
});
