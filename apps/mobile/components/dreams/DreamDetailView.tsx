import { useRouter } from "expo-router";
import { type ComponentRef, type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  type ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useStartDreamConversation } from "../../hooks/useConversations";
import { useIsReduceMotionEnabled } from "../../hooks/useDevice";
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
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowHeight = useWindowDimensions().height;
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { dream, interpretation, isOutdated, isInterpreting, hasFailedRequest } = details;

  // A long description would otherwise leave the skeleton, and then the result, out of view.
  function handleSkeletonLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.y < windowHeight / 2) return;
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y,
      animated: !isReduceMotionEnabled,
    });
  }

  function handleDiscuss(): void {
    const question = interpretation?.questions[0] ?? null;
    startConversation.mutate(
      { dreamId: dream.id, dreamTitle: dream.title, question },
      {
        onSuccess: (conversationId) => router.navigate(`/conversation/${conversationId}`),
      },
    );
  }

  return (
    <DreamSceneScreen
      scrollRef={scrollRef}
      header={<DreamNavigationBar dreamId={dream.id} onDelete={onDelete} />}
      footer={
        <Button
          label="Discuss with companion"
          icon="chatbubble-ellipses"
          variant={interpretation ? "primary" : "soft"}
          isDisabled={startConversation.isPending}
          onPress={handleDiscuss}
        />
      }
    >
      <DreamText dream={dream} />
      <DraftBanner dreamId={dream.id} />
      {isInterpreting ? (
        <View onLayout={handleSkeletonLayout}>
          <PendingInterpretation />
        </View>
      ) : (
        <InterpretationPrompt details={details} />
      )}
      {isOutdated && (isInterpreting || hasFailedRequest) && (
        <Banner
          icon="time-outline"
          message="This reflection was written for the earlier text."
        />
      )}
      {interpretation && <InterpretationSections interpretation={interpretation} />}
      <RelatedDreamsSection dreamId={dream.id} />
    </DreamSceneScreen>
  );
}
