import { failMessagesInFlight } from "../../db/messages";
import { reportError } from "../errorReporting";
import type { Account } from "../runtime";

/** Gives Retry or Continue to the messages that were in flight when the process ended. */
export function recoverInterruptedMessages(account: Account): void {
  try {
    failMessagesInFlight(account.db);
  } catch (error) {
    // A full disk must not stop the account from opening. The next launch tries again.
    reportError(account.runtime, error);
  }
}
