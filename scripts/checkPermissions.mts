// Fails when the app asks for a permission beyond network, haptics and background audio.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import appPackage from "../apps/mobile/package.json" with { type: "json" };
import { APP_DIRECTORY } from "./productionExport.mts";

const ALLOWED_ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "INTERNET",
  "VIBRATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "MODIFY_AUDIO_SETTINGS",
  "WAKE_LOCK",
].map((name) => `android.permission.${name}`);

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

interface NativeConfig {
  android: {
    manifest: { manifest: { "uses-permission": { $: Record<string, string> }[] } };
  };
  ios: { infoPlist: Record<string, unknown> };
}

function readNativeConfig(): NativeConfig {
  const json = execSync("npx expo config --type introspect --json", {
    cwd: APP_DIRECTORY,
  });
  return (JSON.parse(json.toString()) as { _internal: { modResults: NativeConfig } })
    ._internal.modResults;
}

/** Android merges the manifest of each linked library into the app's. */
function readLibraryPermissions(): string[] {
  const unlinkedPackages = appPackage.expo.autolinking.android.exclude;
  return globSync("node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml")
    .filter((path) => !unlinkedPackages.some((name) => path.includes(`/${name}/`)))
    .flatMap(
      (path) => readFileSync(path, "utf8").match(/android\.permission\.\w+/g) ?? [],
    );
}

const { android, ios } = readNativeConfig();

const manifestEntries = android.manifest.manifest["uses-permission"].map(
  (entry) => entry.$,
);
const blockedPermissions = manifestEntries
  .filter((entry) => entry["tools:node"] === "remove")
  .map((entry) => entry["android:name"]);
const acceptedPermissions = [...ALLOWED_ANDROID_PERMISSIONS, ...blockedPermissions];
const unexpectedPermissions = [
  ...manifestEntries.map((entry) => entry["android:name"]),
  ...readLibraryPermissions(),
].filter((permission) => !acceptedPermissions.includes(permission));
const unexpectedUsageKeys = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_USAGE_KEY,
);

assert.deepEqual(unexpectedPermissions, []);
assert.deepEqual(unexpectedUsageKeys, []);
assert.deepEqual(ios.infoPlist.UIBackgroundModes, ["audio"]);
console.log("Permissions are limited to network, haptics and background audio");
