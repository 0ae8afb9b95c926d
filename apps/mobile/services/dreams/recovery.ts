import { failPendingInterpretations } from "../../db/interpretations";
import { getCurrentTimestamp } from "../../domain/timestamp";
import type { Account } from "../runtime";

/** A request does not outlive its process, so a row that is pending at launch has failed. */
export function recoverInterruptedInterpretations(account: Account): void {
  failPendingInterpretations(account.db, getCurrentTimestamp());
}
