import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

test("unknown route", async ({ page }) => {
  await page.goto("/no/such/route");
  await page.getByText("There's nothing here").waitFor();
  await captureScreen(page, "shell-not-found");
});

test("startup failure", async ({ context }) => {
  // The `page` fixture would fail on the crash report that this state logs.
  const page = await context.newPage();
  await page.addInitScript(() => localStorage.setItem("settings.device", "{"));
  await page.goto("/");
  await page.getByText("couldn't open your writing").waitFor();
  await captureScreen(page, "shell-startup-failure");
});
