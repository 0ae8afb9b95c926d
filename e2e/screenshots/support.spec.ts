import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const LONG_TEXT =
  "I start cancelling plans at the last minute and tell everyone that I am only tired, then lie awake going over it";

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

test.beforeEach(({ page }) => openHome(page));

test("support sheet", async ({ page }) => {
  await page.goto("/support-plan");
  await pressButton(page, "Get help now");
  await captureScreen(page, "support-sheet");

  await pressButton(page, /^Numbers for/);
  await captureScreen(page, "support-regions");

  await page.getByLabel("Country or region").fill("Atlantis");
  await captureScreen(page, "support-regions-empty");

  await page.getByLabel("Country or region").fill("sao tome");
  await page.getByRole("radio").click();
  await captureScreen(page, "support-sheet-unlisted");

  await pressButton(page, /^Numbers for/);
  await page.getByLabel("Country or region").fill("usa");
  await page.getByRole("radio").click();
  // A browser accepts every link, so a failed URL parse simulates a device that cannot dial.
  await page.evaluate(() => {
    window.URL = new Proxy(URL, {
      construct: (target, [url, base]) =>
        url.startsWith("tel:") ? new target("") : new target(url, base),
    });
  });
  await pressButton(page, /^Call emergency services/);
  await captureScreen(page, "support-sheet-cannot-dial");
});

test("support plan", async ({ page }) => {
  await page.goto("/support-plan");
  await expect(page.getByText("My warning signs")).toBeVisible();
  await captureScreen(page, "support-plan-empty");

  await pressButton(page, "Add a warning sign");
  await captureScreen(page, "support-plan-editor");
  await page.getByRole("textbox").fill(LONG_TEXT);
  await pressButton(page, "Save");
  await pressButton(page, "Add something that helps");
  await pressButton(page, "A walk outside");
  await pressButton(page, "Save");

  await pressButton(page, "Add a person");
  await page.getByRole("textbox", { name: "Name" }).fill("My sister");
  await page.getByRole("textbox", { name: "Phone number" }).fill("mobile");
  await pressButton(page, "Save");
  await captureScreen(page, "support-plan-contact-error");

  await page.getByRole("textbox", { name: "Phone number" }).fill("07700 900123");
  await pressButton(page, "Save");
  await captureScreen(page, "support-plan");

  await pressButton(page, LONG_TEXT);
  await pressButton(page, "Remove from my plan");
  await captureScreen(page, "support-plan-remove");
});

test("breathe", async ({ page }) => {
  await page.clock.install();
  await page.goto("/breathe");
  await expect(page.getByRole("heading", { name: "Breathe" })).toBeVisible();
  await captureScreen(page, "support-breathe-ready");

  await pressButton(page, "Begin");
  await captureScreen(page, "support-breathe-running");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await captureScreen(page, "support-breathe-reduce-motion");

  await pressButton(page, "Pause");
  await captureScreen(page, "support-breathe-paused");

  await pressButton(page, "Resume");
  await page.clock.runFor("01:00");
  await captureScreen(page, "support-breathe-finished");
});
