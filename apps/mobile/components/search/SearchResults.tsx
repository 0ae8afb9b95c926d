import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { formatCount } from "../../domain/text";
import type { SearchOutcome } from "../../hooks/useSearch";
import { AppText } from "../ui/AppText";
import { SectionTitle } from "../ui/Section";
import { SearchResultCard } from "./SearchResultCard";

export function SearchResults({
  phrases,
  results,
  isTruncated,
}: SearchOutcome): ReactNode {
  const insets = useSafeAreaInsets();
  const resultCount = formatCount(results.length, "result");
  return (
    <FlashList
      // A new query starts at the top of the list.
      key={phrases.join()}
      data={results}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultCard result={item} phrases={phrases} />}
      ListHeaderComponent={
        <SectionTitle style={styles.title}>
          {isTruncated ? `The newest ${resultCount}` : resultCount}
        </SectionTitle>
      }
      ListFooterComponent={
        isTruncated ? (
          <AppText variant="caption" color="textMuted" align="center" style={styles.note}>
            Add another word to find older entries.
          </AppText>
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, marginBottom: 10 },
  note: { marginBottom: SPACING.lg },
});
