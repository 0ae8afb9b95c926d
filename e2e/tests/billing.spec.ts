import { openHome, openSignedIn } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

/** Keeps only what the fake store holds for the store account. */
async function simulateReinstall(page) {
  await page.evaluate(() => {
    globalThis.devBilling.simulateReinstall();
    Object.keys(localStorage)
      .filter((key) => key !== "devBilling")
      .forEach((key) => localStorage.removeItem(key));
  });
}

test("acceptance 10: Restore after a reinstall activates the plan and removes the locks", async ({
  page,
}) => {
  const lockedSessions = page.getByRole("button", { name: /locked/i });
  await openHome(page);
  await clickButton(page, "Go unlimited");
  await clickButton(page, /^Subscribe/);
  await expect(page.getByText("Stillmere Unlimited is active.")).toBeVisible();
  await simulateReinstall(page);
  await openSignedIn(page);
  await page.getByRole("tab", { name: "Meditate" }).click();
  await expect(lockedSessions.first()).toBeVisible();

  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, "See plans");
  await clickButton(page, "Restore purchases");

  await expect(page.getByText(/^Yearly · until/)).toBeVisible();
  await page.getByRole("tab", { name: "Meditate" }).click();
  await expect(page.getByRole("heading", { name: "Meditate" })).toBeVisible();
  await expect(lockedSessions).toHaveCount(0);
});
