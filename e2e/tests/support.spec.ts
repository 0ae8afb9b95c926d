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

test("the Support sheet stays in view when the window shrinks", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await page.goto("/legal/notice");
  await clickButton(page, "Get support now");
  await expect(page.getByRole("heading", { name: /^You deserve/ })).toBeFocused();

  await page.setViewportSize({ width: 390, height: 520 });

  const callButton = page.getByRole("button", { name: /^Call emergency services/ });
  await expect(callButton).toBeInViewport({ ratio: 1 });
});
