import { DEFAULT_PREFERENCES } from "../../domain/profile/profile";
import { startSession } from "../../services/auth/session";
import { createProfile } from "../../services/profile/profile";
import { createRuntime } from "../../services/runtime";
import { startApp } from "../../services/startApp";
import { phone, server } from "./fixtures";

export const MEMBER = { email: "member@example.com", password: "a long password" };
export const OTHER_MEMBER = { email: "other@example.com", password: "another password" };

export function flushBackgroundWork() {
  return jest.advanceTimersByTimeAsync(0);
}

export function isSupportSheetOpen({ runtime }) {
  return runtime.stores.overlay.getState().isSupportSheetOpen;
}

/** Starts a new process without the screens. */
export async function startRuntime() {
  phone.killApp();
  const runtime = createRuntime(phone);
  await startApp(runtime);
  return runtime;
}

/** Kills the app, starts it without the screens and returns the reopened account. */
export async function relaunchAccount() {
  const runtime = await startRuntime();
  await flushBackgroundWork();
  return runtime.stores.session.getState().account;
}

/** Signs in without the screens, and stops before onboarding. */
export async function signInAccount(login = MEMBER) {
  const runtime = await startRuntime();
  await startSession(runtime, server.auth.createSession(server.auth.addUser(login)));
  return runtime.stores.session.getState().account;
}

/** Returns an onboarded account, to call services on or to fill before `renderApp`. */
export async function createTestAccount(preferences = {}, login = MEMBER) {
  const account = await signInAccount(login);
  createProfile(account, {
    ...DEFAULT_PREFERENCES,
    intentions: ["calm"],
    ...preferences,
  });
  return account;
}
