import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { hasAnyActivity, type Patterns } from "../../domain/patterns/patterns";
import { describePeriod } from "../../domain/patterns/period";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { EmotionsCard } from "./EmotionsCard";
import { ListeningCard } from "./ListeningCard";
import { MoodCard } from "./MoodCard";
import { PatternCard } from "./PatternCard";
import { SymbolChips } from "./SymbolChips";

const TOTAL_CARD_MIN_WIDTH = 120;

interface PatternsOverviewProps {
  patterns: Patterns;
}

export function PatternsOverview({ patterns }: PatternsOverviewProps): ReactNode {
  const router = useRouter();
  const { period, dreamCount, conversationCount } = patterns;

  if (!hasAnyActivity(patterns)) {
    return (
      <EmptyState
        artwork="stones"
        title="Not enough to go on yet"
        message={`There are no entries from ${describePeriod(period)}. Patterns appear as you log dreams, tag moods and listen.`}
        action={{
          label: "Log a dream",
          icon: "add",
          onPress: () => router.navigate("/dream/edit"),
        }}
      />
    );
  }

  return (
    <View style={styles.cards}>
      <MoodCard {...patterns} />
      <EmotionsCard {...patterns} />
      <SymbolsCard {...patterns} />
      <ListeningCard {...patterns} />
      <View style={styles.totals}>
        <TotalCard total={dreamCount} label={dreamCount === 1 ? "dream" : "dreams"} />
        <TotalCard
          total={conversationCount}
          label={conversationCount === 1 ? "conversation" : "conversations"}
        />
      </View>
      <AppText variant="caption" color="textMuted" align="center" style={styles.note}>
        This describes what you noted in {describePeriod(period)}. It is not an assessment
        of your health.
      </AppText>
    </View>
  );
}

function SymbolsCard({
  period,
  recurringSymbols,
}: Pick<Patterns, "period" | "recurringSymbols">): ReactNode {
  const hasSymbols = recurringSymbols.length > 0;
  return (
    <PatternCard
      title="Keeps appearing"
      summary={
        hasSymbols
          ? "Symbols and tags from more than one dream"
          : "No symbol or tag has come up twice yet."
      }
    >
      {hasSymbols && <SymbolChips symbols={recurringSymbols} period={period} />}
    </PatternCard>
  );
}

interface TotalCardProps {
  total: number;
  label: string;
}

function TotalCard({ total, label }: TotalCardProps): ReactNode {
  const flexBasis = TOTAL_CARD_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      accessible
      aria-label={`${total} ${label}`}
      style={[styles.total, { flexBasis }]}
    >
      <AppText variant="title">{total.toLocaleString()}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  totals: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  total: { flexGrow: 1, flexShrink: 1 },
  note: { padding: SPACING.sm },
});
