import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../ui/AppText";

// iOS also reports a failure when the user cancels its call prompt, so these name no cause.
const INSTRUCTIONS = {
  phone: "Can't connect from this device? Use this number on any phone.",
  website: "Can't open it on this device? Visit this address in any browser.",
};

interface LinkFallbackProps {
  kind: keyof typeof INSTRUCTIONS;
  address: string;
}

/** Shows a phone number or web address as selectable text after its link failed to open. */
export function LinkFallback({ kind, address }: LinkFallbackProps): ReactNode {
  const styles = useStyles();
  const instruction = INSTRUCTIONS[kind];
  useAnnouncement(`${instruction} ${address}`);

  return (
    <View style={styles.fallback}>
      <AppText selectable variant="sheetTitle" align="center">
        {address}
      </AppText>
      <AppText variant="caption" color="accent" align="center">
        {instruction}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fallback: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentSoft,
  },
}));
