import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";

type PasswordFieldProps = Omit<
  ComponentProps<typeof TextField>,
  "secureTextEntry" | "trailing"
>;

export function PasswordField(fieldProps: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            label={isVisible ? "Hide password" : "Show password"}
            variant="plain"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: SPACING.xs },
});
