import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { describePeriod } from "../../domain/patterns/period";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useMatchingDreams } from "../../hooks/usePatterns";
import type { DreamCriteria } from "../../services/patterns/matchingDreams";
import { DreamCard } from "../dreams/DreamCard";
import { EmptyState, LoadErrorState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { PageHeading } from "../ui/PageHeading";
import { Screen } from "../ui/Screen";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SkeletonCards } from "../ui/Skeleton";

function describeCriteria(criteria: DreamCriteria): string {
  const scope = criteria.period ? describePeriod(criteria.period) : "your whole journal";
  return `${"emotion" in criteria ? "Felt on waking" : "Where it appears"} in ${scope}`;
}

interface MatchingDreamListProps {
  criteria: DreamCriteria;
}

export function MatchingDreamList({ criteria }: MatchingDreamListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const { rows, status, loadNextPage, reload } = useMatchingDreams(criteria);

  if (status !== "success") {
    return (
      <ScrollScreen header={<NavigationBar />}>
        {status === "pending" ? <SkeletonCards /> : <LoadErrorState onRetry={reload} />}
      </ScrollScreen>
    );
  }
  if (rows.length === 0) return <NoMatchingDreams />;

  return (
    <Screen>
      <NavigationBar />
      <FlashList
        data={rows}
        keyExtractor={(dream) => dream.id}
        ListHeaderComponent={
          <PageHeading title={criteria.label} description={describeCriteria(criteria)} />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <DreamCard dream={item} now={now} />
          </View>
        )}
        onEndReached={loadNextPage}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
      />
    </Screen>
  );
}

export function NoMatchingDreams(): ReactNode {
  return (
    <ScrollScreen header={<NavigationBar />}>
      <EmptyState
        artwork="island"
        title="No dreams to show"
        message="They may have been edited or deleted."
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { padding: SCREEN_PADDING, paddingTop: SPACING.sm },
  item: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
