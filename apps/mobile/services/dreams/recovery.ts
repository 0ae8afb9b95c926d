import { failPendingInterpretations } from "../../db/interpretations";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { reportError } from "../errorReporting";
import type { Account } from "../runtime";

/** A request does not outlive its process, so a row that is pending at launch has failed. */
export function recoverInterruptedInterpretations(account: Account): void {
  try {
    failPendingInterpretations(account.db, getCurrentTimestamp());
  } catch (error) {
    // The journal must stay readable on a full disk.
    reportError(account.runtime, error);
  }
}
