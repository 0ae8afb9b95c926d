import { sessionPlays } from "../../db/schema/meditations";
import { phone } from "./fixtures";
import { createTestAccount, flushBackgroundWork } from "./testAccount";

/** Returns an onboarded account whose catalogue and artwork are cached. */
export async function createAccountWithCatalogue(preferences?, login?) {
  const account = await createTestAccount(preferences, login);
  await flushBackgroundWork();
  return account;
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
