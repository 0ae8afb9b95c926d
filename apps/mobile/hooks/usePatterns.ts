import type { UseQueryResult } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useAccount } from "../context/AccountContext";
import { listDreamSummaries } from "../db/dreams";
import { toCalendarDate } from "../domain/calendarDate";
import type { DreamSummary } from "../domain/dreams/dream";
import type { DreamFilter } from "../domain/patterns/dreamFilter";
import type { Patterns, WeekActivity } from "../domain/patterns/patterns";
import type { Period } from "../domain/patterns/period";
import {
  type DreamCriteria,
  listMatchingDreamIds,
  loadRelatedDreams,
  type RelatedDreams,
  resolveDreamFilter,
} from "../services/patterns/matchingDreams";
import { loadPatterns, loadWeekActivity } from "../services/patterns/patterns";
import { useCurrentTime } from "./useCurrentTime";
import {
  type PagedRows,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from "./useDatabaseQuery";

export function usePatterns(period: Period): UseQueryResult<Patterns> {
  const now = useCurrentTime();
  return useDatabaseQuery({
    queryKey: ["patterns", period, toCalendarDate(now)],
    tables: ["dreams", "interpretations", "conversations", "messages", "sessionPlays"],
    read: (db) => loadPatterns(db, period, now),
  });
}

export function useWeekActivity(): UseQueryResult<WeekActivity> {
  const now = useCurrentTime();
  return useDatabaseQuery({
    queryKey: ["weekActivity", toCalendarDate(now)],
    tables: ["dreams", "sessionPlays"],
    read: (db) => loadWeekActivity(db, now),
  });
}

export function useRelatedDreams(dreamId: string): UseQueryResult<RelatedDreams> {
  return useDatabaseQuery({
    queryKey: ["relatedDreams", dreamId],
    tables: ["dreams", "interpretations"],
    read: (db) => loadRelatedDreams(db, dreamId),
  });
}

export function useOpenMatchingDreams(): (filter: DreamFilter) => void {
  const router = useRouter();
  return (params) => router.navigate({ pathname: "/patterns/dreams", params });
}

/** Resolves `filter` once, so that editing or deleting the referenced dream keeps the symbol. */
export function useDreamCriteria(filter: DreamFilter | undefined): DreamCriteria | null {
  const { db } = useAccount();
  const [criteria] = useState(() => (filter ? resolveDreamFilter(db, filter) : null));
  return criteria;
}

export function useMatchingDreams(criteria: DreamCriteria): PagedRows<DreamSummary> {
  const now = useCurrentTime();
  return usePagedDatabaseQuery<DreamSummary>({
    queryKey: ["matchingDreams", criteria, toCalendarDate(now)],
    tables: ["dreams", "interpretations"],
    readPage: (db, page) =>
      listDreamSummaries(db, page, listMatchingDreamIds(db, criteria, now)),
  });
}
