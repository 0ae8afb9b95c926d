import { openHome } from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { LONG_DESCRIPTION, openDreamEditor, writeDream } from "../support/dreams";
import { expect, test } from "../support/fixtures";

const SECTIONS = [
  "Symbols",
  "Emotional themes",
  "Links to waking life",
  "Questions to reflect on",
];

test.beforeEach(({ page }) => openHome(page));

test("acceptance 4: a 10-character description is refused", async ({ page }) => {
  await writeDream(page, "", "A red door");

  await clickButton(page, "Save");

  await expect(page.getByText("At least 20 characters")).toBeVisible();
});

test("acceptance 5: the week's first dream is interpreted and the second opens the paywall", async ({
  page,
}) => {
  await writeDream(page, "One more room");
  await clickButton(page, "Interpret");
  for (const name of SECTIONS) {
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }

  await clickButton(page, "Back");
  await writeDream(page, "The same room again");
  await clickButton(page, "Interpret");

  await expect(page.getByRole("heading", { name: "Stillmere Unlimited" })).toBeVisible();
});

test("acceptance 6: discussing a dream opens a conversation that names it", async ({
  page,
}) => {
  await writeDream(page, "One more room");
  await clickButton(page, "Save");
  await clickButton(page, /^One more room/);

  await clickButton(page, "Discuss with companion");

  await expect(page.getByText(/your dream, “One more room”/)).toBeVisible();
});

test("one tap from Home puts the cursor in the description", async ({ page }) => {
  await clickButton(page, /^Log a dream/);

  await expect(page.getByLabel("What happened?")).toBeFocused();
});

test("an invalid field scrolls into view on Save", async ({ page }) => {
  await openDreamEditor(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByLabel("What's going on in your life?").fill("A new job");

  await clickButton(page, "Save");

  await expect(page.getByText("At least 20 characters")).toBeInViewport();
});

test("the interpretation of a long dream scrolls into view", async ({ page }) => {
  await writeDream(page, "One more room", LONG_DESCRIPTION);

  await clickButton(page, "Interpret");

  await expect(page.getByRole("heading", { name: "Symbols" })).toBeInViewport();
});

test.describe("a dream logged in UTC+14", () => {
  // Chromium allows one time zone override, and this test changes it.
  test.use({ timezoneId: "" });

  test("has the same date in UTC−11", async ({ page }) => {
    const devtools = await page.context().newCDPSession(page);
    const card = page.getByRole("button", { name: /^New year, 1 Jan 2024,/ });
    await devtools.send("Emulation.setTimezoneOverride", {
      timezoneId: "Pacific/Kiritimati",
    });
    await writeDream(page, "New year");
    await clickButton(page, /^Dream date/);
    await page.getByLabel("Calendar").fill("2024-01-01");
    await clickButton(page, "Done");
    await clickButton(page, "Save");
    await expect(card).toBeVisible();

    await devtools.send("Emulation.setTimezoneOverride", {
      timezoneId: "Pacific/Pago_Pago",
    });
    await page.reload();

    await expect(card).toBeVisible();
    await expect(page.getByRole("heading", { name: "January 2024" })).toBeVisible();
    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(11 * 60);
  });
});
