import type { ReactNode } from "react";
import { formatCount } from "../../domain/text";
import { useIsOnline } from "../../hooks/useDevice";
import { useDismissFailedInterpretation, useInterpretDream } from "../../hooks/useDreams";
import { useRemainingQuota } from "../../hooks/useQuota";
import type { DreamDetails } from "../../services/dreams/dreams";
import { ConnectionNotice } from "../shell/ConnectionNotice";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ReflectionCard } from "./ReflectionCard";

const PROMPTS = {
  missing: {
    icon: "sparkles",
    tone: "primary",
    title: "Look beneath the surface",
    message:
      "Explore this dream's symbols and feelings, and how they may touch your waking life.",
    actionLabel: "Interpret",
  },
  failed: {
    icon: "alert-circle",
    tone: "danger",
    title: "The reflection didn't finish",
    message: "Your dream is saved, and nothing was lost.",
    actionLabel: "Retry",
  },
  outdated: {
    icon: "time",
    tone: "accent",
    title: "You changed this dream",
    message:
      "The reflection below was written for the earlier text. A new one would replace it.",
    actionLabel: "Interpret again",
  },
} as const;

function getPromptKind(details: DreamDetails): keyof typeof PROMPTS | null {
  if (details.hasFailedRequest) return "failed";
  if (!details.interpretation) return "missing";
  return details.isOutdated ? "outdated" : null;
}

interface InterpretationPromptProps {
  details: DreamDetails;
}

/** Offers an interpretation, unless the dream has one for its current text. */
export function InterpretationPrompt({ details }: InterpretationPromptProps): ReactNode {
  const isOnline = useIsOnline();
  const quota = useRemainingQuota();
  const interpretDream = useInterpretDream();
  const dismissFailure = useDismissFailedInterpretation();
  const kind = getPromptKind(details);
  if (!kind) return null;

  const { message, actionLabel, ...cardProps } = PROMPTS[kind];
  return (
    <ReflectionCard {...cardProps}>
      <AppText color="textMuted">{message}</AppText>
      <ConnectionNotice offlineMessage="Offline. Connect to interpret." />
      <Button
        label={actionLabel}
        variant={details.interpretation ? "soft" : "primary"}
        isDisabled={!isOnline}
        onPress={() => interpretDream.mutate(details.dream.id)}
      />
      {quota && (
        <AppText variant="caption" color="textMuted" align="center">
          {quota.interpretations > 0
            ? `${formatCount(quota.interpretations, "free reflection")} left this week`
            : "Your next free reflection is on Monday"}
        </AppText>
      )}
      {kind === "failed" && details.interpretation && (
        <Button
          label="Keep the earlier one"
          variant="plain"
          onPress={() => dismissFailure.mutate(details.dream.id)}
        />
      )}
    </ReflectionCard>
  );
}
