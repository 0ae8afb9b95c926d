import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { LoadErrorState } from "./EmptyState";
import { NavigationBar } from "./NavigationBar";
import { ScrollScreen } from "./ScrollScreen";
import { SkeletonCards } from "./Skeleton";

interface QueryFallbackScreenProps {
  query: UseQueryResult;
}

/** The screen while `query` is loading, or after it failed. */
export function QueryFallbackScreen({ query }: QueryFallbackScreenProps): ReactNode {
  return (
    <ScrollScreen header={<NavigationBar />}>
      {query.isError ? (
        <LoadErrorState onRetry={() => void query.refetch()} />
      ) : (
        <SkeletonCards count={3} />
      )}
    </ScrollScreen>
  );
}
