import { chromium } from "@playwright/test";
import { PREVIEW_URL } from "./environment";

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds the bundle on the first request, which would exceed the first test's timeout. */
export default async function buildPreview(config) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
