import { test as base, expect } from "@playwright/test";
import { emulateFontScale, TEXT_SCALE } from "./textScale";

export { expect };

// Chromium logs each failed request, also those that a test causes, and expo-sqlite's web build
// warns about every app that uses Drizzle's synchronous driver.
const BROWSER_MESSAGES = /^(Failed to load resource|Using synchronous SQLite operations)/;

export const test = base.extend({
  context: async ({ context }, runTest) => {
    if (TEXT_SCALE !== 1) await emulateFontScale(context);
    await runTest(context);
  },
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !BROWSER_MESSAGES.test(message.text()))
        problems.push(message.text());
    });
    // Without Metro's sockets, editing a file does not reload the page under test.
    await page.routeWebSocket(/./, () => undefined);

    await runTest(page);

    expect(problems, "console warnings and errors").toEqual([]);
  },
});
