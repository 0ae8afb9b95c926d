import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { type Region, searchRegions } from "../../domain/support/regions";
import { useSupportRegion } from "../../hooks/useSupportRegion";
import { EmptyState } from "../ui/EmptyState";
import { NavigationBar } from "../ui/NavigationBar";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { SelectableCard } from "../ui/SelectableCard";

interface RegionPickerProps {
  onClose: () => void;
}

export function RegionPicker({ onClose }: RegionPickerProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const { region: selectedRegion, deviceRegion, selectRegion } = useSupportRegion();
  const [query, setQuery] = useState("");

  const isPinned = (region: Region): boolean =>
    region === selectedRegion || region === deviceRegion;
  const matches = searchRegions(query);
  const regions = [
    ...matches.filter(isPinned),
    ...matches.filter((region) => !isPinned(region)),
  ];

  function handleSelect(region: Region): void {
    selectRegion(region);
    onClose();
  }

  return (
    <Screen>
      <NavigationBar title="Where are you now?" onDismiss={onClose} />
      <View style={styles.search}>
        <SearchField label="Country or region" query={query} onChangeQuery={setQuery} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlatList
          data={regions}
          keyExtractor={(region) => region.code}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom }]}
          renderItem={({ item: region }) => (
            <SelectableCard
              role="radio"
              title={region.name}
              description={
                region.emergencyNumber
                  ? `Emergency ${region.emergencyNumber}`
                  : "No local number listed"
              }
              badgeLabel={region === deviceRegion ? "Phone's region" : undefined}
              isSelected={region === selectedRegion}
              onPress={() => handleSelect(region)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              artwork="island"
              title="No match"
              message="Try the first letters of the country's English name."
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  results: { flex: 1 },
  list: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
