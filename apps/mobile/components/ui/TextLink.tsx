import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorRole } from "../../constants/palettes";
import { SIZES } from "../../constants/tokens";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorRole;
}

/** A small text action with no padding, so that it aligns with the text around it. */
export function TextLink({
  label,
  onPress,
  color = "primary",
}: TextLinkProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: "center",
  },
});
