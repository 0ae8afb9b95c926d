import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DreamDetailView } from "../../components/dreams/DreamDetailView";
import { MissingDream } from "../../components/dreams/MissingDream";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useGoBack } from "../../hooks/useBackNavigation";
import { useDreamDetails, useRemoveDream } from "../../hooks/useDreams";

export default function DreamDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  const details = useDreamDetails(id);
  const removeDream = useRemoveDream();

  if (!details.isSuccess) return <QueryFallbackScreen query={details} />;
  // After a deletion the screen stays blank for the length of its closing transition.
  if (!details.data) return removeDream.isIdle ? <MissingDream /> : null;
  return (
    <DreamDetailView
      details={details.data}
      onDelete={() => removeDream.mutate(id, { onSuccess: goBack })}
    />
  );
}
