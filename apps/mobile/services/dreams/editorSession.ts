import { findDreamDraft } from "../../db/dreamDrafts";
import { findDream } from "../../db/dreams";
import { toCalendarDate } from "../../domain/dreams/calendarDate";
import {
  type DreamContent,
  type DreamEntry,
  NEW_DREAM_DRAFT_ID,
} from "../../domain/dreams/dream";
import {
  createEmptyDream,
  type DreamFormValues,
  toFormValues,
} from "../../domain/dreams/dreamForm";
import type { Account } from "../runtime";
import { createDreamDraftWriter, type DreamDraftWriter } from "./draftWriter";
import { saveDream } from "./dreams";

export interface DreamEditorSession {
  /** Assigned before the first save, so that a double tap cannot create two dreams. */
  dreamId: string;
  savedDream: DreamEntry | null;
  initialValues: DreamFormValues;
  draftWriter: DreamDraftWriter;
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
  const draftWriter = createDreamDraftWriter(account, draftId, savedDream);

  return {
    dreamId,
    savedDream,
    initialValues: draft ? toFormValues(draft) : getBaselineValues(savedDream),
    draftWriter,
    save(content) {
      saveDream(account, { dreamId, draftId, content });
      draftWriter.close();
    },
  };
}
