import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { SPACING, TYPOGRAPHY } from "../../constants/tokens";
import type { WeekActivity } from "../../domain/patterns/patterns";
import { formatCount } from "../../domain/text";
import { useWeekActivity } from "../../hooks/usePatterns";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { Chevron } from "../ui/ListRow";
import { Skeleton } from "../ui/Skeleton";
import { ColumnSeries } from "./ColumnSeries";

const CHART_SIZE = { width: 84, height: 32 };

function describeWeek(week: WeekActivity | undefined): string {
  const totals = [
    week?.dreamCount && formatCount(week.dreamCount, "dream"),
    week?.listenedMinutes && formatCount(week.listenedMinutes, "minute"),
  ];
  return totals.filter(Boolean).join(" · ") || "See your patterns";
}

export function WeekCard(): ReactNode {
  const router = useRouter();
  const { data: week, isPending } = useWeekActivity();
  const showsChart = useHasWidthForDecoration();
  const summary = describeWeek(week);

  return (
    <PressableCard
      aria-label={`Your week, ${summary}`}
      onPress={() => router.navigate("/patterns?period=week")}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">Your week</AppText>
        {isPending ? (
          <Skeleton width="70%" height={TYPOGRAPHY.caption.lineHeight} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {summary}
          </AppText>
        )}
      </View>
      {week && showsChart && (
        <Svg {...CHART_SIZE}>
          <ColumnSeries {...CHART_SIZE} values={week.dailyEntryCounts} />
        </Svg>
      )}
      <Chevron />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flex: 1 },
});
