import { sessionPlays } from "../../db/schema/meditations";
import { phone } from "./fixtures";
import { createTestAccount, startRuntime } from "./testAccount";

export function flushBackgroundWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns an onboarded account whose catalogue and artwork are cached. */
export async function createAccountWithCatalogue(preferences?, login?) {
  const account = await createTestAccount(preferences, login);
  await flushBackgroundWork();
  return account;
}

/** Kills the app, starts it without the screens and returns the restored account. */
export async function relaunchAccount() {
  const runtime = await startRuntime();
  await flushBackgroundWork();
  return runtime.stores.session.getState().account;
}

export function listSessionPlays(account) {
  return account.db.select().from(sessionPlays).all();
}

/** The names of the phone's media files other than artwork, partial ones included. */
export function listDownloadedNames() {
  return phone.fileStorage
    .listPaths()
    .map((path) => path.split("/").at(-1))
    .filter((name) => !name.includes(".artwork."));
}
