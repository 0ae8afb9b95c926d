import type { InterpretDreamRequest } from "@stillmere/shared/api";
import { findDream } from "../../db/dreams";
import {
  deleteUnfinishedInterpretations,
  failPendingInterpretations,
  insertInterpretation,
  replaceInterpretations,
} from "../../db/interpretations";
import { listMemoryNoteTexts } from "../../db/memoryNotes";
import type { DreamEntry, Interpretation } from "../../domain/dreams/dream";
import { hasCrisisLanguage } from "../../domain/dreams/dreamCrisis";
import { summarizePatterns } from "../../domain/patterns/patterns";
import { summarizeIntentions } from "../../domain/profile/profile";
import { describeError, RequestError } from "../../domain/requestError";
import { getCurrentTimestamp } from "../../domain/timestamp";
import { type QuotaReservation, reserveQuota } from "../billing/quota";
import { isDeviceOnline } from "../deviceEvents";
import { reportError, runInBackground } from "../errorReporting";
import { openSupportSheet, showToast } from "../overlays";
import { loadPatterns } from "../patterns/patterns";
import { getProfile } from "../profile/profile";
import { invalidateTables } from "../queryClient";
import type { Account } from "../runtime";

export type InterpretationStart = "pending" | "flagged" | "limit_reached";

export function isInterpretationPending(account: Account, dreamId: string): boolean {
  return account.stores.interpretations.getState().pendingDreamIds.includes(dreamId);
}

function setPending(account: Account, dreamId: string, isPending: boolean): void {
  account.stores.interpretations.setState(({ pendingDreamIds }) => ({
    pendingDreamIds: isPending
      ? [...pendingDreamIds, dreamId]
      : pendingDreamIds.filter((id) => id !== dreamId),
  }));
  invalidateTables(account, ["interpretations"]);
}

export function dismissFailedInterpretation(account: Account, dreamId: string): void {
  deleteUnfinishedInterpretations(account.db, dreamId);
  invalidateTables(account, ["interpretations"]);
}

/** Requests an interpretation of a saved dream. The request does not depend on any screen. */
export function startInterpretation(
  account: Account,
  dreamId: string,
): InterpretationStart {
  const dream = findDream(account.db, dreamId);
  if (!dream)
    throw new Error("startInterpretation requires the dreamId of a saved dream");

  if (hasCrisisLanguage(dream)) {
    openSupportSheet(account.runtime);
    return "flagged";
  }
  if (isInterpretationPending(account, dreamId)) return "pending";
  if (!isDeviceOnline(account.runtime)) throw new RequestError("offline");
  const reservation = reserveQuota(account, "interpretation");
  if (!reservation) return "limit_reached";

  setPending(account, dreamId, true);
  runInBackground(
    account.runtime,
    requestInterpretation(account, dream, reservation)
      .catch((error: unknown) => recordFailure(account, dreamId, error))
      .finally(() => {
        reservation.release();
        setPending(account, dreamId, false);
      }),
  );
  return "pending";
}

async function requestInterpretation(
  account: Account,
  dream: DreamEntry,
  reservation: QuotaReservation,
): Promise<void> {
  const interpretation = createPendingInterpretation(account, dream);
  insertInterpretation(account.db, interpretation);

  const response = await account.api.interpretDream(createDreamRequest(account, dream));
  if ("flagged" in response) {
    openSupportSheet(account.runtime);
    deleteUnfinishedInterpretations(account.db, dream.id);
  } else if (findDream(account.db, dream.id)) {
    replaceInterpretations(account.db, {
      ...interpretation,
      ...response,
      status: "done",
      updatedAt: getCurrentTimestamp(),
    });
    reservation.commit();
    account.runtime.dependencies.accessibility.announce(
      "Your dream reflection is ready.",
    );
  }
}

function recordFailure(account: Account, dreamId: string, error: unknown): void {
  // The database is closed. `openAccount` marks the row as failed at the next sign-in.
  if (account.signal.aborted) return;
  reportError(account.runtime, error);
  if (!findDream(account.db, dreamId)) return;
  showToast(account.runtime, `Your dream wasn't interpreted. ${describeError(error)}`);
  failPendingInterpretations(account.db, dreamId);
}

function createPendingInterpretation(
  account: Account,
  dream: DreamEntry,
): Interpretation {
  const now = getCurrentTimestamp();
  return {
    id: account.runtime.dependencies.cryptography.createUuid(),
    dreamId: dream.id,
    symbols: [],
    themes: [],
    wakingLinks: "",
    questions: [],
    sourceDescription: dream.description,
    status: "pending",
    createdAt: now,
    updatedAt: now,
  };
}

function createDreamRequest(account: Account, dream: DreamEntry): InterpretDreamRequest {
  const { title, description, wakeEmotion, recurring, tags } = dream;
  return {
    title,
    description,
    wakeEmotion,
    recurring,
    tags,
    lifeContext: dream.lifeContext || null,
    intentionsSummary: summarizeIntentions(getProfile(account).intentions),
    patternSummary: summarizePatterns(loadPatterns(account.db, "month", new Date())),
    memoryNotes: listMemoryNoteTexts(account.db),
  };
}
