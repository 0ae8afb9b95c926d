import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { CODE_LENGTH, parseCodeInput } from "../../domain/auth/verificationCode";
import { AppText } from "../ui/AppText";
import { AppTextInput } from "../ui/AppTextInput";

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
            ]}
          >
            <AppText variant="sheetTitle">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with zero opacity. The font size puts each tap after the text.
  input: { position: "absolute", inset: 0, opacity: 0.02, fontSize: 1 },
}));
