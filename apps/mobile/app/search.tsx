import { type ReactNode, useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SearchResults } from "../components/search/SearchResults";
import { EmptyState, LoadErrorState } from "../components/ui/EmptyState";
import { IconButton } from "../components/ui/IconButton";
import { Screen } from "../components/ui/Screen";
import { SearchField } from "../components/ui/SearchField";
import { SCREEN_PADDING, SPACING } from "../constants/tokens";
import { useGoBack } from "../hooks/useBackNavigation";
import { useSearch } from "../hooks/useSearch";

const NO_QUERY_STATE = {
  artwork: "waves",
  title: "Find something you wrote",
  message:
    "Search your conversations, dreams and reflections. It all happens on this phone.",
} as const;

const NO_RESULTS_STATE = {
  artwork: "rain",
  title: "Nothing found",
  message: "Try fewer words, or just the start of one.",
} as const;

export default function SearchScreen(): ReactNode {
  const goBack = useGoBack();
  const [query, setQuery] = useState("");
  const { data, isError, refetch } = useSearch(useDeferredValue(query));

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        <View style={styles.fill}>
          <SearchField
            label="Search your writing"
            query={query}
            onChangeQuery={setQuery}
            autoFocus
          />
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {data?.results.length ? (
          <SearchResults {...data} />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyContent}
          >
            {isError ? (
              <LoadErrorState onRetry={() => void refetch()} />
            ) : (
              <EmptyState
                {...(data?.phrases.length ? NO_RESULTS_STATE : NO_QUERY_STATE)}
              />
            )}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 9,
  },
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
});
