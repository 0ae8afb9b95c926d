import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { LoadErrorState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SkeletonCards } from "../ui/Skeleton";

interface PlanQueryFallbackProps {
  query: UseQueryResult;
}

/** The screen while the support plan is loading, or after it failed to load. */
export function PlanQueryFallback({ query }: PlanQueryFallbackProps): ReactNode {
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
