import { FlashList } from "@shopify/flash-list";
import type { Meditation } from "@stillmere/shared/schemas";
import { useBottomTabBarHeight } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { ConnectionNotice } from "../shell/ConnectionNotice";
import { Skeleton } from "../ui/Skeleton";
import { MeditationCard } from "./MeditationCard";

const CELL_PADDING = SPACING.md / 2;
const SKELETON_COUNT = 6;

/** In a narrower window, relative to the text size, two columns would break a title's words. */
const TWO_COLUMN_MIN_WINDOW_WIDTH = 260;

interface MeditationGridProps {
  meditations: Meditation[];
  favoriteIds: string[];
}

export function MeditationGrid({
  meditations,
  favoriteIds,
}: MeditationGridProps): ReactNode {
  const paddingBottom = useBottomTabBarHeight() + SPACING.sm;
  const isSingleColumn = useScaledWindow().width < TWO_COLUMN_MIN_WINDOW_WIDTH;
  return (
    <FlashList
      data={meditations}
      numColumns={isSingleColumn ? 1 : 2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <MeditationCard
            meditation={item}
            isFavorite={favoriteIds.includes(item.id)}
            isFullWidth={isSingleColumn}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionNotice offlineMessage="Offline. Only downloads play." />
          {/* Adds the header's gap only while the notice is shown. */}
          <View />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.grid, { paddingBottom }]}
    />
  );
}

export function MeditationGridSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.grid, styles.skeletonGrid]}
    >
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height={150} radius={RADIUS.card} />
          <Skeleton height={16} width="70%" />
          <Skeleton height={12} width="50%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SCREEN_PADDING - CELL_PADDING },
  header: { gap: SPACING.md, paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.lg },
  skeletonGrid: { flex: 1, flexDirection: "row", flexWrap: "wrap", overflow: "hidden" },
  skeletonCell: { width: "50%", gap: SPACING.sm },
});
