import * as z from "zod";
import { type Credentials, credentialsSchema } from "../../domain/credentials";
import { defineSetting } from "../../domain/setting";
import type { AppRuntime } from "../runtime";

const CREDENTIALS_KEY = "credentials";

// The iOS keychain outlives an uninstall and this setting does not, so a reinstall starts
// signed out.
const isSignedInSetting = defineSetting({
  key: "isSignedIn",
  schema: z.boolean(),
  defaultValue: false,
});

export async function loadCredentials(runtime: AppRuntime): Promise<Credentials | null> {
  if (!runtime.deviceSettings.get(isSignedInSetting)) return null;
  const json = await runtime.dependencies.secureStorage.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export async function saveCredentials(
  runtime: AppRuntime,
  credentials: Credentials,
): Promise<void> {
  await runtime.dependencies.secureStorage.setItem(
    CREDENTIALS_KEY,
    JSON.stringify(credentials),
  );
  await runtime.deviceSettings.set(isSignedInSetting, true);
}

export async function removeCredentials(runtime: AppRuntime): Promise<void> {
  await runtime.dependencies.secureStorage.removeItem(CREDENTIALS_KEY);
}
