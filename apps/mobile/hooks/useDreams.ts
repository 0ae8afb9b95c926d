import type { UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";
import { findDreamDraft } from "../db/dreamDrafts";
import { countDreams, listDreamSummaries, listRecentTags } from "../db/dreams";
import { type DreamSummary, NEW_DREAM_DRAFT_ID } from "../domain/dreams/dream";
import {
  type DreamDetails,
  loadDreamDetails,
  removeDream,
} from "../services/dreams/dreams";
import {
  dismissFailedInterpretation,
  startInterpretation,
} from "../services/dreams/interpretation";
import { type Mutation, useAccountMutation } from "./useAccountMutation";
import {
  type PagedRows,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from "./useDatabaseQuery";
import { useOpenPaywall } from "./usePaywall";

const TAG_SOURCE_DREAM_COUNT = 200;

export function useDreamSummaries(): PagedRows<DreamSummary> {
  return usePagedDatabaseQuery<DreamSummary>({
    queryKey: ["dreams", "summaries"],
    tables: ["dreams", "interpretations"],
    readPage: listDreamSummaries,
  });
}

export function useDreamCount(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ["dreams", "count"],
    tables: ["dreams"],
    read: countDreams,
  });
}

export function useDreamDetails(dreamId: string): UseQueryResult<DreamDetails | null> {
  const account = useAccount();
  return useDatabaseQuery({
    queryKey: ["dreams", "details", dreamId],
    tables: ["dreams", "interpretations"],
    read: () => loadDreamDetails(account, dreamId),
  });
}

export function useRecentTags(): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ["dreams", "tags"],
    tables: ["dreams"],
    read: (db) => listRecentTags(db, TAG_SOURCE_DREAM_COUNT),
  });
}

export function useHasDreamDraft(draftId = NEW_DREAM_DRAFT_ID): UseQueryResult<boolean> {
  return useDatabaseQuery({
    queryKey: ["dreams", "hasDraft", draftId],
    tables: ["dreamDrafts"],
    read: (db) => findDreamDraft(db, draftId) !== null,
  });
}

export function useRemoveDream(): Mutation<string> {
  return useAccountMutation(removeDream);
}

export function useDismissFailedInterpretation(): Mutation<string> {
  return useAccountMutation(dismissFailedInterpretation);
}

/** Interprets a dream. At the free limit it opens the paywall, and continues after a purchase. */
export function useInterpretDream(): Mutation<string> {
  const openPaywall = useOpenPaywall();
  const { mutate: retryInterpretation } = useAccountMutation(startInterpretation);
  return useAccountMutation((account, dreamId: string) => {
    if (startInterpretation(account, dreamId) === "limit_reached") {
      openPaywall(() => retryInterpretation(dreamId));
    }
  });
}
