import { deleteDreamDraft, upsertDreamDraft } from "../../db/dreamDrafts";
import type { DreamEntry } from "../../domain/dreams/dream";
import { type DreamFormValues, hasUnsavedContent } from "../../domain/dreams/dreamForm";
import { parseTags } from "../../domain/dreams/tags";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { reportError } from "../errorReporting";
import { showToast } from "../overlays";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

const WRITE_DELAY_MS = 500;

export interface DreamDraftWriter {
  /** Writes `values` within `WRITE_DELAY_MS`. A later call does not postpone the write. */
  schedule(values: DreamFormValues): void;
  flush(): void;
  /** Drops the scheduled write and every later one. */
  close(): void;
}

export function createDreamDraftWriter(
  account: Account,
  draftId: string,
  savedDream: DreamEntry | null,
): DreamDraftWriter {
  let pendingValues: DreamFormValues | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  let hasReportedFailure = false;

  function writeDraft(values: DreamFormValues): void {
    if (hasUnsavedContent(values, savedDream)) {
      const tags = parseTags(values.tags);
      upsertDreamDraft(account.db, {
        ...values,
        tags,
        id: draftId,
        updatedAt: getCurrentTimestamp(),
      });
    } else {
      deleteDreamDraft(account.db, draftId);
    }
    invalidateTables(account, ["dreamDrafts"]);
  }

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!pendingValues || isClosed || account.signal.aborted) return;
    try {
      writeDraft(pendingValues);
      pendingValues = null;
      hasReportedFailure = false;
    } catch (error) {
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      reportError(account.runtime, error);
      showToast(
        account.runtime,
        "Your draft couldn't be kept. Check that your phone has free space.",
      );
    }
  }

  return {
    schedule(values) {
      pendingValues = values;
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    flush,
    close() {
      isClosed = true;
    },
  };
}
