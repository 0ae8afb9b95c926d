import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { suggestTags } from "../../domain/dreams/tags";
import type { DreamForm } from "../../hooks/useDreamEditor";
import { useRecentTags } from "../../hooks/useDreams";
import { Chip, ChipGroup } from "../ui/Chip";
import { TextField } from "../ui/TextField";

interface TagsFieldProps {
  control: DreamForm["control"];
}

export function TagsField({ control }: TagsFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "tags" });
  const suggestions = suggestTags(value, useRecentTags().data ?? []);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Tags"
        placeholder="house, water"
        autoCapitalize="none"
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(({ tag, completedText }) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              accessibilityLabel={`Add tag ${tag}`}
              onPress={() => onChange(completedText)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
