import { startSession } from "../../services/auth/session";
import { createProfile } from "../../services/profile/profile";
import { createRuntime } from "../../services/runtime";
import { startApp } from "../../services/startApp";
import { phone, server } from "./fixtures";

export const MEMBER = { email: "member@example.com", password: "a long password" };

const DEFAULT_PREFERENCES = {
  displayName: null,
  intentions: ["calm"],
  wakeHour: 7,
  sleepHour: 23,
};

/** Starts a new process without the screens. */
export async function startRuntime() {
  phone.killApp();
  const runtime = createRuntime(phone);
  await startApp(runtime);
  return runtime;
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
  createProfile(account, { ...DEFAULT_PREFERENCES, ...preferences });
  return account;
}
