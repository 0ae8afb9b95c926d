import { type ComponentProps, type ReactNode, useState } from "react";
import { type TextInput, View } from "react-native";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../constants/tokens";
import { createStylesHook, useColors } from "../../context/PaletteContext";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { CharacterCounter } from "./CharacterCounter";
import { InlineError } from "./InlineError";

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that the form can refuse it without losing it. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const emphasisColor = error ? colors.danger : colors.primary;
  const emphasis = {
    borderColor: emphasisColor,
    boxShadow: `0 0 0 1px ${emphasisColor}`,
  };

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="overline" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.frame, (isFocused || error !== undefined) && emphasis]}>
        <AppTextInput
          {...inputProps}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.framedInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing}
      </View>
      {(error ?? hint ?? characterLimit) !== undefined && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <InlineError message={error} />
            ) : (
              <AppText variant="caption" color="textMuted">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value} limit={characterLimit} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  framedInput: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multilineInput: {
    minHeight: 128,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: "top",
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
}));
