import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SIZES, SPACING } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const QUERY_MAX_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textMuted} size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={QUERY_MAX_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear"
          variant="plain"
          onPress={() => onChangeQuery("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
}));
