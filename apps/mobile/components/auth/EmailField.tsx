import type { ComponentProps, ReactNode } from "react";
import { useColors } from "../../context/PaletteContext";
import { TextField } from "../ui/TextField";

type EmailFieldProps = Omit<ComponentProps<typeof TextField>, "label">;

export function EmailField(fieldProps: EmailFieldProps): ReactNode {
  const colors = useColors();
  return (
    <TextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      style={fieldProps.readOnly && { color: colors.textMuted }}
      {...fieldProps}
    />
  );
}
