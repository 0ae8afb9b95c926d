import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useStartDreamConversation } from "../../hooks/useConversations";
import type { DreamDetails } from "../../services/dreams/dreams";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { DraftBanner } from "./DraftBanner";
import { DreamNavigationBar } from "./DreamNavigationBar";
import { DreamSceneScreen } from "./DreamSceneScreen";
import { DreamText } from "./DreamText";
import { InterpretationPrompt } from "./InterpretationPrompt";
import { InterpretationSections, PendingInterpretation } from "./InterpretationSections";
import { RelatedDreamsSection } from "./RelatedDreamsSection";

interface DreamDetailViewProps {
  details: DreamDetails;
  onDelete: () => void;
}

export function DreamDetailView({ details, onDelete }: DreamDetailViewProps): ReactNode {
  const router = useRouter();
  const startConversation = useStartDreamConversation();
  const { dream, interpretation } = details;

  function handleDiscuss(): void {
    const question = interpretation?.questions[0] ?? null;
    startConversation.mutate(
      { dreamId: dream.id, dreamTitle: dream.title, question },
      { onSuccess: (conversationId) => router.push(`/conversation/${conversationId}`) },
    );
  }

  return (
    <DreamSceneScreen
      header={<DreamNavigationBar dreamId={dream.id} onDelete={onDelete} />}
      footer={
        <Button
          label="Discuss with companion"
          icon="chatbubble-ellipses"
          variant={interpretation && !details.isOutdated ? "primary" : "soft"}
          isDisabled={startConversation.isPending}
          onPress={handleDiscuss}
        />
      }
    >
      <DreamText dream={dream} isInterpreting={details.isInterpreting} />
      <DraftBanner dreamId={dream.id} />
      {details.isInterpreting ? (
        <PendingInterpretation />
      ) : (
        <InterpretationPrompt details={details} />
      )}
      {details.isOutdated && (
        <Banner
          icon="time-outline"
          message="This interpretation was written for the earlier text."
        />
      )}
      {interpretation && <InterpretationSections interpretation={interpretation} />}
      <RelatedDreamsSection dreamId={dream.id} />
    </DreamSceneScreen>
  );
}
