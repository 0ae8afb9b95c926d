import { type ComponentProps, type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";
import {
  FONTS,
  MAX_FONT_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from "../../constants/tokens";
import {
  createStylesHook,
  useColors,
  useIsDarkScheme,
} from "../../context/PaletteContext";
import { countCharacters } from "../../domain/text";
import { AppText } from "./AppText";
import { InlineError } from "./InlineError";

type AppTextInputProps = ComponentProps<typeof TextInput> & { "aria-label": string };

/** A text input with the app's font and colours, and no frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SIZE / TYPOGRAPHY.body.fontSize}
      placeholderTextColor={colors.textMuted}
      selectionColor={`${colors.primary}80`}
      cursorColor={colors.primary}
      keyboardAppearance={useIsDarkScheme() ? "dark" : "light"}
      style={[useStyles().input, style]}
      {...inputProps}
    />
  );
}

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

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactNode {
  const count = countCharacters(text);
  return (
    <AppText variant="caption" color={count > limit ? "danger" : "textMuted"}>
      {count.toLocaleString()} / {limit.toLocaleString()}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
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
