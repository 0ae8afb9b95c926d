import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZES } from "../../constants/tokens";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

export interface CreateButtonProps {
  label: string;
  onPress: () => void;
}

/** With very large text it shows only its icon, so that it does not cover the list below. */
export function CreateButton(props: CreateButtonProps): ReactNode {
  return useHasWidthForDecoration() ? (
    <Button {...props} icon="add" style={styles.button} />
  ) : (
    <IconButton {...props} icon="add" variant="primary" size={SIZES.buttonHeight} />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
});
