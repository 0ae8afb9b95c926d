import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

test("paywall", async ({ page, context }) => {
  await page.clock.install();
  await openHome(page);
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, "See plans");
  await captureScreen(page, "billing-paywall");

  await page.evaluate(() => globalThis.devBilling.setNextOutcome("cancel"));
  await clickButton(page, /^Subscribe/);
  await captureScreen(page, "billing-cancel");
  await clickButton(page, "Restore purchases");
  await captureScreen(page, "billing-nothing-to-restore");

  await context.setOffline(true);
  await captureScreen(page, "billing-offline");
  await context.setOffline(false);

  await page.evaluate(() => globalThis.devBilling.setNextOutcome("timeout"));
  await clickButton(page, /^Subscribe/);
  await captureScreen(page, "billing-purchasing");
  await page.clock.fastForward("01:00");
  await captureScreen(page, "billing-timeout");

  await clickButton(page, "Close");
  await page.evaluate(() => globalThis.devBilling.setProducts([]));
  await clickButton(page, "See plans");
  await captureScreen(page, "billing-no-products");

  await clickButton(page, "Close");
  await page.evaluate(() => {
    globalThis.devBilling.getProducts = () => new Promise(() => undefined);
  });
  await clickButton(page, "See plans");
  await captureScreen(page, "billing-loading");
  await page.clock.fastForward("15");
  await captureScreen(page, "billing-load-error");
});

test("message limit", async ({ page }) => {
  await openHome(page);
  await page.evaluate(() => {
    const { userId } = JSON.parse(localStorage.getItem("credentials"));
    const periodStart = new Date().toLocaleDateString("en-CA");
    const messageUsage = { periodStart, usedCount: 10, clockRollbackTime: null };
    localStorage.setItem(`settings.${userId}`, JSON.stringify({ messageUsage }));
  });
  await page.goto("/conversation/new");
  await page.getByRole("textbox").fill("One more thought");
  await clickButton(page, "Send");
  await page.getByRole("button", { name: "See plans" }).hover();
  await captureScreen(page, "billing-message-limit");
});

test("subscriber", async ({ page, context }) => {
  await page.clock.install();
  await openHome(page);
  await page.evaluate(() => globalThis.devBilling.grantSubscription("yearly"));
  await page.goto("/paywall");
  await expect(page.getByText("You're subscribed")).toBeVisible();
  await captureScreen(page, "billing-subscribed");
  await clickButton(page, "Continue");
  await page.getByRole("tab", { name: "Profile" }).click();
  await captureScreen(page, "billing-plan-active");

  await context.setOffline(true);
  await page.clock.fastForward("25:00:00");
  await captureScreen(page, "billing-plan-unconfirmed");
  await page.getByRole("tab", { name: "Home" }).click();
  await captureScreen(page, "billing-quota-unconfirmed");
});

test("legal pages", async ({ page }) => {
  for (const name of ["terms", "privacy", "notice"]) {
    await page.goto(`/legal/${name}`);
    await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
    await captureScreen(page, `legal-${name}`);
  }
});
