import { openHome } from "../support/accounts";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

test("unknown route", async ({ page }) => {
  await page.goto("/no/such/route");
  await page.getByText("There's nothing here").waitFor();
  await captureScreen(page, "shell-not-found");
});

/** Replaces the `page` fixture, which fails on the crash report that these states log. */
async function openUncheckedPage(context) {
  const page = await context.newPage();
  await page.routeWebSocket(/./, () => undefined);
  return page;
}

async function hideErrorOverlay(page) {
  await page.addStyleTag({ content: "body > :not(#root) { display: none }" });
}

test("startup failure", async ({ context }) => {
  const page = await openUncheckedPage(context);
  await page.addInitScript(() => localStorage.setItem("settings.device", "{"));
  await page.goto("/");
  await page.getByText("Your writing didn't open").waitFor();
  await hideErrorOverlay(page);
  await captureScreen(page, "shell-startup-failure");
});

test("render error", async ({ context }) => {
  const page = await openUncheckedPage(context);
  await openHome(page);
  await hideErrorOverlay(page);
  await page.evaluate(() => delete Date.prototype.toLocaleTimeString);
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "shell-render-error");
});
