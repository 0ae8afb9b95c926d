import {
  createLogin,
  JOURNAL_LOGIN,
  openHome,
  readMailedCode,
  registerAccount,
  submitLogin,
  submitOnboarding,
} from "../support/accounts";
import { clickButton } from "../support/clickButton";
import { expect, test } from "../support/fixtures";

test("acceptance 1: sign-up and onboarding lead to the hour's suggestion and empty lists", async ({
  page,
}) => {
  const login = createLogin();
  await page.clock.setSystemTime(new Date("2027-01-08T18:30:00Z"));
  await page.goto("/");

  await clickButton(page, "Create an account");
  await submitLogin(page, login, "Create account");
  await page
    .getByLabel("6-digit code")
    .pressSequentially(await readMailedCode(login.email));
  await submitOnboarding(page);

  await expect(page.getByText("For your evening")).toBeVisible();
  await page.getByRole("tab", { name: "Companion" }).click();
  await expect(page.getByText("Start your first reflection.")).toBeVisible();
  await page.getByRole("tab", { name: "Dreams" }).click();
  await expect(page.getByText("Your dream journal is empty.")).toBeVisible();
});

test("the new password signs in after a password reset", async ({ page }) => {
  const login = { ...(await registerAccount()), password: "a new long password" };
  await page.goto("/sign-in");
  await clickButton(page, "Forgotten your password?");
  await submitLogin(page, login, "Send code");
  await page.getByLabel("6-digit code").fill(await readMailedCode(login.email, 2));
  await clickButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await clickButton(page, "Sign in");
  await submitLogin(page, login, "Sign in");

  await expect(
    page.getByRole("heading", { name: "What should we call you?" }),
  ).toBeVisible();
});

test("the sample login opens with its entries", async ({ page }) => {
  await page.goto("/sign-in");

  await submitLogin(page, JOURNAL_LOGIN, "Sign in");

  await expect(page.getByText("Continue conversation")).toBeVisible();
});

test("pressing the selected tab scrolls to the top", async ({ page }) => {
  await openHome(page);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded();

  await page.getByRole("tab", { name: "Profile" }).click();

  await expect(page.getByRole("button", { name: /^Name/ })).toBeInViewport();
});
