import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "../context/AccountContext";
import { useDependencies } from "../context/RuntimeContext";
import { searchEntries, type SearchResult } from "../db/search";
import { SEARCH_RESULT_LIMIT } from "../db/searchSources";
import { parseSearchQuery, type SearchPhrase } from "../domain/search/searchQuery";

export interface SearchOutcome {
  phrases: SearchPhrase[];
  results: SearchResult[];
  isTruncated: boolean;
}

export function useSearch(query: string): UseQueryResult<SearchOutcome> {
  const { db } = useAccount();
  const { searchIndex } = useDependencies();
  const phrases = parseSearchQuery(query);

  return useQuery({
    queryKey: ["search", phrases],
    meta: { tables: ["conversations", "messages", "dreams", "interpretations"] },
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn() {
      const results = searchEntries(db, searchIndex, phrases);
      return { phrases, results, isTruncated: results.length === SEARCH_RESULT_LIMIT };
    },
  });
}
