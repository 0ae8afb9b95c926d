import { deleteDreamDraft } from "../../db/dreamDrafts";
import { deleteDream, findDream, upsertDream } from "../../db/dreams";
import { listInterpretations } from "../../db/interpretations";
import {
  type DreamContent,
  type DreamEntry,
  dreamSchema,
  type Interpretation,
} from "../../domain/dreams/dream";
import { hasCrisisLanguage } from "../../domain/dreams/dreamCrisis";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { openSupportSheet } from "../overlays";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";
import { isInterpretationPending } from "./interpretation";

export interface DreamDetails {
  dream: DreamEntry;
  interpretation: Interpretation | null;
  /** The description was edited after `interpretation` was requested. */
  isOutdated: boolean;
  isInterpreting: boolean;
  hasFailedRequest: boolean;
}

export function loadDreamDetails(account: Account, dreamId: string): DreamDetails | null {
  const dream = findDream(account.db, dreamId);
  if (!dream) return null;
  const rows = listInterpretations(account.db, dreamId);
  const interpretation = rows.find(({ status }) => status === "done") ?? null;
  const isInterpreting = isInterpretationPending(account, dreamId);
  // A restore can add a failed request that `interpretation` has since replaced.
  const hasUnfinishedRequest = rows.some(
    ({ status, createdAt }) =>
      status !== "done" && createdAt >= (interpretation?.createdAt ?? ""),
  );
  return {
    dream,
    interpretation,
    isOutdated:
      interpretation !== null && interpretation.sourceDescription !== dream.description,
    isInterpreting,
    hasFailedRequest: !isInterpreting && hasUnfinishedRequest,
  };
}

interface DreamSubmission {
  dreamId: string;
  draftId: string;
  content: DreamContent;
}

/** Stores the dream in place of its draft. Crisis language opens Support even if the write fails. */
export function saveDream(
  account: Account,
  { dreamId, draftId, content }: DreamSubmission,
): void {
  if (hasCrisisLanguage(content)) openSupportSheet(account.runtime);

  const now = getCurrentTimestamp();
  const dream = dreamSchema.parse({
    ...content,
    id: dreamId,
    createdAt: now,
    updatedAt: now,
  });
  account.db.transaction((transaction) => {
    upsertDream(transaction, dream);
    deleteDreamDraft(transaction, draftId);
  });
  invalidateTables(account, ["dreams", "dreamDrafts"]);
}

export function removeDream(account: Account, dreamId: string): void {
  account.db.transaction((transaction) => {
    deleteDream(transaction, dreamId);
    deleteDreamDraft(transaction, dreamId);
  });
  invalidateTables(account, [
    "dreams",
    "dreamDrafts",
    "interpretations",
    "conversations",
  ]);
}
