import {
  createLogin,
  JOURNAL_LOGIN,
  MEMBER_LOGIN,
  openHome,
  openSignedIn,
  submitLogin,
} from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

const LONG_NAME = "Alexandra Wilhelmina Featherstonehaugh";
const SCENE_HOURS = { morning: 8, focus: 14, unwind: 19, sleep: 23 };

/** Uses the small viewport, whose scroll range is the longest. */
async function scrollToEnd(page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
}

test("authentication", async ({ page }) => {
  const login = createLogin();
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Stillmere" })).toBeVisible();
  await captureScreen(page, "accounts-welcome");

  await clickButton(page, "Create an account");
  await captureScreen(page, "accounts-sign-up");
  await submitLogin(page, { email: "you@example", password: "short" }, "Create account");
  await captureScreen(page, "accounts-sign-up-invalid");

  await submitLogin(page, login, "Create account");
  await page.getByLabel("6-digit code").fill("000000");
  await expect(page.getByText("That code doesn't match").first()).toBeVisible();
  await captureScreen(page, "accounts-code-refused");
  await clickButton(page, "Back");
  await clickButton(page, "Create account");
  await page.getByLabel("6-digit code").fill("48");
  await captureScreen(page, "accounts-code-deferred");

  await clickButton(page, "Back");
  await clickButton(page, "Sign in");
  await page.context().setOffline(true);
  await submitLogin(page, MEMBER_LOGIN, "Sign in");
  await captureScreen(page, "accounts-sign-in-offline");
  await clickButton(page, "Forgotten your password?");
  await captureScreen(page, "accounts-password-reset");
});

test.describe("with a 12-hour clock", () => {
  test.use({ locale: "en-US" });

  test("onboarding", async ({ page }) => {
    await openSignedIn(page);
    await expect(page.getByLabel("Name (optional)")).toBeVisible();
    await captureScreen(page, "accounts-onboarding-name");

    await clickButton(page, "Continue");
    await page.getByRole("checkbox", { name: /^Calm/ }).click();
    await page.getByRole("checkbox", { name: /^Self/ }).click();
    await captureScreen(page, "accounts-onboarding-intentions");

    await clickButton(page, "Continue");
    await captureScreen(page, "accounts-onboarding-rhythm");
    await clickButton(page, "Begin");
    await captureScreen(page, "accounts-onboarding-consent-missing");
  });
});

test("archived database", async ({ page }) => {
  await openSignedIn(page);
  await page.getByLabel("Name (optional)").waitFor();
  await page.evaluate(() => {
    const { userId } = JSON.parse(localStorage.getItem("credentials"));
    localStorage.setItem(
      `settings.${userId}`,
      JSON.stringify({ hasArchivedDatabase: true }),
    );
  });
  await page.reload();
  await page.getByLabel("Name (optional)").fill(`${LONG_NAME} the Third`);
  await captureScreen(page, "accounts-onboarding-archived");
});

test("home", async ({ page }) => {
  await openSignedIn(page, JOURNAL_LOGIN);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  for (const [scene, hour] of Object.entries(SCENE_HOURS)) {
    await page.clock.setSystemTime(
      await page.evaluate((value) => new Date().setHours(value), hour),
    );
    await page.reload();
    await expect(page.getByText("Log a dream")).toBeVisible();
    await captureScreen(page, `accounts-home-${scene}`);
  }

  await page.goto("/settings/name");
  await page.getByLabel("Name (optional)").fill(LONG_NAME);
  await clickButton(page, "Save");
  await page.context().setOffline(true);
  await captureScreen(page, "accounts-home-long-name-offline");
  await scrollToEnd(page);
  await captureScreen(page, "accounts-home-scrolled");
});

test("profile", async ({ page }) => {
  await openHome(page);
  await captureScreen(page, "accounts-home-empty");
  await page.getByRole("tab", { name: "Profile" }).click();
  await captureScreen(page, "accounts-profile");

  await clickButton(page, /^Name/);
  await page.getByLabel("Name (optional)").fill(LONG_NAME);
  await clickButton(page, "Back");
  await captureScreen(page, "accounts-settings-discard");
  await clickButton(page, "Cancel");
  await clickButton(page, "Save");

  await clickButton(page, /^Wake and sleep/);
  await page
    .getByRole("button", { name: "Sleep an hour later" })
    .click({ clickCount: 8, delay: 50 });
  await captureScreen(page, "accounts-settings-equal-hours");
  await clickButton(page, "Sleep an hour earlier");
  await clickButton(page, "Save");

  await clickButton(page, /^Appearance/);
  await page.getByRole("radio", { name: "Heather" }).click();
  await captureScreen(page, "accounts-appearance");
  await clickButton(page, "Back");
  await captureScreen(page, "accounts-profile-long-name");
  await scrollToEnd(page);
  await captureScreen(page, "accounts-profile-end");
  await clickButton(page, "Sign out");
  await captureScreen(page, "accounts-sign-out");
  await clickButton(page, "Cancel");
  await clickButton(page, "Delete all chats");
  await captureScreen(page, "accounts-delete-chats");
});

test("expired sign-in", async ({ page }) => {
  await openHome(page);
  await page.route("**/media/catalogue", (route) =>
    route.fulfill({
      status: 401,
      json: { error: { code: "token_expired", message: "" } },
    }),
  );
  await page.goto("/profile");
  await expect(page.getByText("Your sign-in has expired")).toBeVisible();
  await captureScreen(page, "accounts-profile-expired");

  await clickButton(page, "Sign in");
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
  await captureScreen(page, "accounts-reauthenticate");
});
