import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useBottomTabBarHeight } from "expo-router/js-tabs";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SIZES, SPACING } from "../../constants/tokens";
import type { PagedRows } from "../../hooks/useDatabaseQuery";
import { EmptyState, type EmptyStateProps, LoadErrorState } from "../ui/EmptyState";
import { SectionTitle } from "../ui/Section";
import { SkeletonCards } from "../ui/Skeleton";
import { CreateButton, type CreateButtonProps } from "./CreateButton";
import { TabScrollView } from "./TabScrollView";

interface TabListProps<Row> {
  pagedRows: PagedRows<Row>;
  /** Adjacent rows with the same title form one section. */
  getSectionTitle: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  emptyState: Omit<EmptyStateProps, "action">;
  createAction: CreateButtonProps;
}

/** A tab's paged list, with its loading, error and empty states and a floating create button. */
export function TabList<Row extends { id: string }>({
  pagedRows: { rows, status, loadNextPage, reload },
  getSectionTitle,
  renderRow,
  emptyState,
  createAction,
}: TabListProps<Row>): ReactNode {
  const buttonBottom = useBottomTabBarHeight() + SPACING.lg;
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (status !== "success" || rows.length === 0) {
    return (
      <TabScrollView>
        {status === "pending" && <SkeletonCards />}
        {status === "error" && <LoadErrorState onRetry={reload} />}
        {status === "success" && (
          <EmptyState {...emptyState} action={{ ...createAction, icon: "add" }} />
        )}
      </TabScrollView>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => {
          const previousRow = rows[index - 1];
          const title = getSectionTitle(item);
          const startsSection = !previousRow || getSectionTitle(previousRow) !== title;
          return (
            <View style={styles.item}>
              {startsSection && (
                <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>
              )}
              {renderRow(item)}
            </View>
          );
        }}
        onEndReached={loadNextPage}
        // A new row is added at the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: buttonBottom + SIZES.buttonHeight }}
      />
      <View style={[styles.createButton, { bottom: buttonBottom }]}>
        <CreateButton {...createAction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  sectionTitle: { marginTop: SPACING.xs, marginBottom: 10 },
  createButton: { position: "absolute", right: SCREEN_PADDING },
});
