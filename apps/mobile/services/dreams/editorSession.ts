import { deleteDreamDraft, findDreamDraft, upsertDreamDraft } from "../../db/dreamDrafts";
import { findDream } from "../../db/dreams";
import { toCalendarDate } from "../../domain/calendarDate";
import {
  type DreamContent,
  type DreamEntry,
  NEW_DREAM_DRAFT_ID,
} from "../../domain/dreams/dream";
import {
  createEmptyDream,
  type DreamFormValues,
  hasUnsavedContent,
  toFormValues,
} from "../../domain/dreams/dreamForm";
import { parseTags } from "../../domain/dreams/tags";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { createDraftWriter, type DraftWriter } from "../draftWriter";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";
import { saveDream } from "./dreams";

export interface DreamEditorSession {
  /** Assigned before the first save, so that a double tap cannot create two dreams. */
  dreamId: string;
  savedDream: DreamEntry | null;
  initialValues: DreamFormValues;
  draftWriter: DraftWriter;
  scheduleDraftWrite(values: DreamFormValues): void;
  save(content: DreamContent): void;
}

/** Returns the form's values when there is no draft. */
export function getBaselineValues(savedDream: DreamEntry | null): DreamFormValues {
  return toFormValues(savedDream ?? createEmptyDream(toCalendarDate(new Date())));
}

/** Edits the dream `savedDreamId`, or a new dream. Returns null if that dream does not exist. */
export function openEditorSession(
  account: Account,
  savedDreamId?: string,
): DreamEditorSession | null {
  const savedDream = savedDreamId ? findDream(account.db, savedDreamId) : null;
  if (savedDreamId && !savedDream) return null;

  const dreamId =
    savedDream?.id ?? account.runtime.dependencies.cryptography.createUuid();
  const draftId = savedDream?.id ?? NEW_DREAM_DRAFT_ID;
  const draft = findDreamDraft(account.db, draftId);
  const draftWriter = createDraftWriter(account);

  function saveDraft(values: DreamFormValues): void {
    if (hasUnsavedContent(values, savedDream)) {
      upsertDreamDraft(account.db, {
        ...values,
        id: draftId,
        tags: parseTags(values.tags),
        updatedAt: getCurrentTimestamp(),
      });
    } else {
      deleteDreamDraft(account.db, draftId);
    }
    invalidateTables(account, ["dreamDrafts"]);
  }

  return {
    dreamId,
    savedDream,
    initialValues: draft ? toFormValues(draft) : getBaselineValues(savedDream),
    draftWriter,
    scheduleDraftWrite: (values) => draftWriter.schedule(() => saveDraft(values)),
    save(content) {
      saveDream(account, { dreamId, draftId, content });
      draftWriter.close();
    },
  };
}
