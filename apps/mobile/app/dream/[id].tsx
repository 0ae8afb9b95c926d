import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DreamDetailView } from "../../components/dreams/DreamDetailView";
import { MissingDream } from "../../components/dreams/MissingDream";
import { LoadErrorState } from "../../components/ui/EmptyState";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { SkeletonCards } from "../../components/ui/Skeleton";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useDreamDetails, useRemoveDream } from "../../hooks/useDreams";

export default function DreamDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const details = useDreamDetails(id);
  const removeDream = useRemoveDream();

  if (details.data) {
    return (
      <DreamDetailView
        details={details.data}
        onDelete={() => removeDream.mutate(id, { onSuccess: goBack })}
      />
    );
  }
  // After a deletion the screen stays blank for the length of its closing transition.
  if (details.isSuccess && removeDream.isIdle) return <MissingDream />;
  return (
    <ScrollScreen header={<NavigationBar />}>
      {details.isPending && <SkeletonCards />}
      {details.isError && <LoadErrorState onRetry={() => void details.refetch()} />}
    </ScrollScreen>
  );
}
