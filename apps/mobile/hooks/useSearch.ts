import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useDependencies } from "../context/RuntimeContext";
import { searchEntries, type SearchResult } from "../db/search";
import { SEARCH_RESULT_LIMIT } from "../db/searchSources";
import { parseSearchQuery, type SearchPhrase } from "../domain/search/searchQuery";
import { useDatabaseQuery } from "./useDatabaseQuery";

export interface SearchOutcome {
  phrases: SearchPhrase[];
  results: SearchResult[];
  isTruncated: boolean;
}

export function useSearch(query: string): UseQueryResult<SearchOutcome> {
  const { searchIndex } = useDependencies();
  const phrases = parseSearchQuery(query);

  return useDatabaseQuery({
    queryKey: ["search", phrases],
    tables: ["conversations", "messages", "dreams", "interpretations"],
    gcTime: 0,
    placeholderData: keepPreviousData,
    read(db) {
      const results = searchEntries(db, searchIndex, phrases);
      return { phrases, results, isTruncated: results.length === SEARCH_RESULT_LIMIT };
    },
  });
}
