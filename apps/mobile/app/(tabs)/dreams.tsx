import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DraftBanner } from "../../components/dreams/DraftBanner";
import { DreamCard } from "../../components/dreams/DreamCard";
import { TabHeader } from "../../components/shell/TabHeader";
import { TabList } from "../../components/shell/TabList";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { formatDreamMonth } from "../../domain/dreams/dreamDate";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLocale } from "../../hooks/useDevice";
import { useDreamCount, useDreamSummaries } from "../../hooks/useDreams";

export default function DreamsScreen(): ReactNode {
  const router = useRouter();
  const now = useCurrentTime();
  const locale = useLocale();
  const dreams = useDreamSummaries();
  const { data: dreamCount } = useDreamCount();

  return (
    <Screen>
      <TabHeader
        title="Dreams"
        subtitle={
          dreamCount
            ? `${dreamCount.toLocaleString()} remembered`
            : "Kept only on this phone"
        }
        actions={
          <>
            <IconButton
              icon="stats-chart-outline"
              label="Patterns"
              onPress={() => router.navigate("/patterns")}
            />
            <IconButton
              icon="search"
              label="Search"
              onPress={() => router.navigate("/search")}
            />
          </>
        }
      />
      <DraftBanner style={styles.draftBanner} />
      <TabList
        pagedRows={dreams}
        getSectionTitle={(dream) => formatDreamMonth(dream.dreamDate, now, locale)}
        renderRow={(dream) => <DreamCard dream={dream} now={now} />}
        emptyState={{
          artwork: "island",
          title: "Your dream journal is empty.",
          message: "Write down what you remember when you wake, even a fragment.",
        }}
        createAction={{
          label: "Log a dream",
          onPress: () => router.navigate("/dream/edit"),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  draftBanner: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
});
