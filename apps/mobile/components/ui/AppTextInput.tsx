import type { ComponentProps, ReactNode } from "react";
import { TextInput } from "react-native";
import { FONTS, MAX_FONT_SIZE, TYPOGRAPHY } from "../../constants/tokens";
import {
  createStylesHook,
  useColors,
  useIsDarkScheme,
} from "../../context/PaletteContext";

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

const useStyles = createStylesHook((colors) => ({
  input: {
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
