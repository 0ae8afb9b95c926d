import { insertSampleEntries } from "../../dev/sampleData/insertSampleEntries";
import { loadProfile } from "../../services/profile/profile";
import { phone } from "./fixtures";
import { signInAccount } from "./testAccount";

/** Returns an onboarded account that holds the month of entries in dev/sampleData. */
export async function createSampleAccount() {
  const account = await signInAccount();
  insertSampleEntries(account.db, account, phone.cryptography);
  loadProfile(account);
  return account;
}
