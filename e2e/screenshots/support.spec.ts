import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

const LONG_TEXT =
  "I start cancelling plans at the last minute and tell everyone that I am only tired, then lie awake going over it";

test.beforeEach(({ page }) => openHome(page));

test("support sheet", async ({ page }) => {
  await page.goto("/support-plan");
  await clickButton(page, "Get support");
  await captureScreen(page, "support-sheet");

  await clickButton(page, /^Numbers for/);
  await captureScreen(page, "support-regions");

  await page.getByLabel("Country or region").fill("Atlantis");
  await captureScreen(page, "support-regions-empty");

  await page.getByLabel("Country or region").fill("sao tome");
  await page.getByRole("radio").click();
  await captureScreen(page, "support-sheet-unlisted");

  await clickButton(page, /^Numbers for/);
  await page.getByLabel("Country or region").fill("usa");
  await page.getByRole("radio").click();
  // A browser accepts every link, so a failed URL parse simulates a device that cannot dial.
  await page.evaluate(() => {
    window.URL = new Proxy(URL, {
      construct: (target, [url, base]) =>
        url.startsWith("tel:") ? new target("") : new target(url, base),
    });
  });
  // The title gets focus when the sheet has finished opening.
  await expect(page.getByRole("heading", { name: /^You deserve/ }).last()).toBeFocused();
  await clickButton(page, "Call emergency services · 911");
  await captureScreen(page, "support-sheet-cannot-dial");
});

test("support plan", async ({ page }) => {
  await page.goto("/support-plan");
  await expect(page.getByText("My warning signs")).toBeVisible();
  await captureScreen(page, "support-plan-empty");

  await clickButton(page, "Add a warning sign");
  await captureScreen(page, "support-plan-editor");
  await page.getByRole("textbox").fill(LONG_TEXT);
  await clickButton(page, "Save");
  await clickButton(page, "Add something that helps");
  await clickButton(page, "A walk outside");
  await clickButton(page, "Save");

  await clickButton(page, "Add a person");
  await page.getByRole("textbox", { name: "Name" }).fill("My sister");
  await page.getByRole("textbox", { name: "Phone number" }).fill("mobile");
  await clickButton(page, "Save");
  await captureScreen(page, "support-plan-contact-error");

  await page.getByRole("textbox", { name: "Phone number" }).fill("07700 900123");
  await clickButton(page, "Save");
  await captureScreen(page, "support-plan");

  await clickButton(page, LONG_TEXT);
  await clickButton(page, "Remove from my plan");
  await captureScreen(page, "support-plan-remove");
});

test("breathe", async ({ page }) => {
  await page.clock.install();
  await page.goto("/breathe");
  await expect(page.getByRole("heading", { name: "Breathe" })).toBeVisible();
  await captureScreen(page, "support-breathe-ready");

  await clickButton(page, "Begin");
  await captureScreen(page, "support-breathe-running");

  await page.emulateMedia({ reducedMotion: "reduce" });
  await captureScreen(page, "support-breathe-reduce-motion");

  await clickButton(page, "Pause");
  await captureScreen(page, "support-breathe-paused");

  await clickButton(page, "Resume");
  await page.clock.runFor("01:00");
  await captureScreen(page, "support-breathe-finished");
});
