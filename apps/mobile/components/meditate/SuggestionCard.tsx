import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, SPACING } from "../../constants/tokens";
import { formatLength } from "../../domain/meditate/meditation";
import type { MeditationSuggestion } from "../../domain/meditate/suggestion";
import type { SuggestedCategory } from "../../domain/profile/dailyRhythm";
import { useMeditationSuggestion } from "../../hooks/useMeditationSuggestion";
import { useOpenMeditation } from "../../hooks/usePlayback";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Skeleton } from "../ui/Skeleton";
import { ActionCard } from "./ActionCard";

const OVERLINES: Record<SuggestedCategory, string> = {
  morning: "For your morning",
  focus: "For your focus",
  unwind: "For your evening",
  sleep: "For tonight",
};

export function SuggestionCard(): ReactNode {
  const router = useRouter();
  const { category, isLoading, suggestion } = useMeditationSuggestion();
  const overline = OVERLINES[category];

  if (isLoading) {
    return (
      <Card aria-busy style={[styles.card, styles.skeleton]}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        <Skeleton width="50%" height={19} />
        <Skeleton width="70%" height={12} />
      </Card>
    );
  }
  if (suggestion) return <SuggestedMeditation overline={overline} {...suggestion} />;
  return (
    <ActionCard
      overline={overline}
      title="Breathe"
      details={["No connection needed"]}
      icon="leaf"
      onPress={() => router.navigate("/breathe")}
      style={styles.card}
    />
  );
}

interface SuggestedMeditationProps extends MeditationSuggestion {
  overline: string;
}

function SuggestedMeditation({
  overline,
  meditation,
  reason,
}: SuggestedMeditationProps): ReactNode {
  const openMeditation = useOpenMeditation(meditation);
  return (
    <ActionCard
      overline={overline}
      title={meditation.title}
      details={[formatLength(meditation), reason]}
      icon="play"
      onPress={openMeditation}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: FLOATING_SHADOW },
  skeleton: { gap: SPACING.sm, padding: 18 },
});
