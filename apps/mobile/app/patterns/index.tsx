import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { PatternsOverview } from "../../components/patterns/PatternsOverview";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { LoadErrorState } from "../../components/ui/EmptyState";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { SkeletonCards } from "../../components/ui/Skeleton";
import { PERIOD_LABELS, PERIODS } from "../../domain/patterns/period";
import { usePatterns } from "../../hooks/usePatterns";

export default function PatternsScreen(): ReactNode {
  const params = useLocalSearchParams<{ period?: string }>();
  const [period, setPeriod] = useState(
    PERIODS.find((option) => option === params.period) ?? "month",
  );
  const patterns = usePatterns(period);

  return (
    <ScrollScreen header={<NavigationBar title="Patterns" />}>
      <ChipGroup role="radiogroup" aria-label="Period">
        {PERIODS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={PERIOD_LABELS[option]}
            isSelected={option === period}
            onPress={() => setPeriod(option)}
          />
        ))}
      </ChipGroup>
      {patterns.isPending && <SkeletonCards />}
      {patterns.isError && <LoadErrorState onRetry={() => void patterns.refetch()} />}
      {patterns.isSuccess && <PatternsOverview patterns={patterns.data} />}
    </ScrollScreen>
  );
}
