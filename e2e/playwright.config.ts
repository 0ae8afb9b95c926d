import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";
import {
  API_PORT,
  API_URL,
  MAIL_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SMTP_PORT,
} from "./support/environment";

function findChromium() {
  const command = "command -v chromium || command -v chromium-browser || true";
  const executablePath = process.env.CHROMIUM_PATH ?? execSync(command).toString().trim();
  if (!executablePath)
    throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

const serverDefaults = {
  cwd: "..",
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
};

export default defineConfig({
  globalSetup: "./support/buildPreview.ts",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "tests", testDir: "tests" },
    { name: "screenshots", testDir: "screenshots", timeout: 600_000 },
  ],
  webServer: [
    {
      ...serverDefaults,
      command: `poetry -C apps/api run python -m aiosmtpd -n -l 127.0.0.1:${SMTP_PORT} -c aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
      port: SMTP_PORT,
    },
    {
      ...serverDefaults,
      command: "npm run dev:api",
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL:
          process.env.E2E_DATABASE_URL ?? "postgresql://localhost/stillmere_e2e",
        HOST: "127.0.0.1",
        PORT: String(API_PORT),
        SMTP_HOST: "127.0.0.1",
        SMTP_PORT: String(SMTP_PORT),
        SMTP_SECURITY: "none",
      },
    },
    {
      ...serverDefaults,
      command: `npm run dev:app -- --localhost --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  ],
});
