import { deletePlanEntry, upsertPlanEntry } from "../../db/supportPlanEntries";
import type {
  PlanEntryFormValues,
  PlanEntryKind,
} from "../../domain/support/supportPlan";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

export interface PlanEntryInput extends PlanEntryFormValues {
  /** Omitted for a new entry. */
  id?: string;
  kind: PlanEntryKind;
}

export function savePlanEntry(account: Account, input: PlanEntryInput): void {
  const now = getCurrentTimestamp();
  upsertPlanEntry(account.db, {
    id: input.id ?? account.runtime.dependencies.cryptography.createUuid(),
    kind: input.kind,
    text: input.text,
    phoneNumber: input.phoneNumber === "" ? null : input.phoneNumber,
    createdAt: now,
    updatedAt: now,
  });
  invalidateTables(account, ["supportPlanEntries"]);
}

export function removePlanEntry(account: Account, entryId: string): void {
  deletePlanEntry(account.db, entryId);
  invalidateTables(account, ["supportPlanEntries"]);
}
