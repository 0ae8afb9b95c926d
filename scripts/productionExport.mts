import { execFileSync } from "node:child_process";
import { resolve } from "node:path";

export const APP_DIRECTORY = resolve(import.meta.dirname, "../apps/mobile");

/** Bundles the production entry point with source maps, and returns the output directory. */
export function exportProductionApp(platform: "ios" | "android"): string {
  const outputDirectory = resolve(APP_DIRECTORY, "dist", platform);
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--platform",
      platform,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: APP_DIRECTORY,
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
    },
  );
  return outputDirectory;
}
