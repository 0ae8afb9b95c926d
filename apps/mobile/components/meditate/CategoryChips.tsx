import { MeditationCategory } from "@stillmere/shared/schemas";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { CATEGORY_LABELS } from "../../domain/meditate/meditation";
import { Chip } from "../ui/Chip";

interface CategoryChipsProps {
  /** Null selects every category. */
  selectedCategory: MeditationCategory | null;
  onSelect: (category: MeditationCategory | null) => void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...MeditationCategory.options].map((category) => (
          <Chip
            key={category ?? "all"}
            role="radio"
            label={category ? CATEGORY_LABELS[category] : "All"}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
