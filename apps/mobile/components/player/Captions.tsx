import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { showsCaptionsSetting } from "../../domain/meditate/captions";
import { useCaptionText } from "../../hooks/usePlayback";
import { useSetting } from "../../hooks/useSetting";
import { AppText } from "../ui/AppText";
import { ChipGroup } from "../ui/Chip";
import { FadeIn } from "../ui/FadeIn";
import { PlayerChip } from "./PlayerChip";
import { getScrimColor, PANEL_SCRIM_OPACITY } from "./scrim";

/** The sentence being spoken, if the user turned captions on. */
export function Captions(): ReactNode {
  const [showsCaptions] = useSetting(showsCaptionsSetting);
  const text = useCaptionText();
  if (!showsCaptions || text === null) return null;
  return (
    <FadeIn key={text} style={styles.caption}>
      <AppText variant="bodyMedium" align="center">
        {text}
      </AppText>
    </FadeIn>
  );
}

export function CaptionsSwitch(): ReactNode {
  const [showsCaptions, setShowsCaptions] = useSetting(showsCaptionsSetting);
  return (
    <ChipGroup style={styles.switchRow}>
      <PlayerChip
        role="switch"
        icon="logo-closed-captioning"
        label="Captions"
        isSelected={showsCaptions}
        onPress={() => setShowsCaptions(!showsCaptions)}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: "center",
    marginHorizontal: SCREEN_PADDING,
    marginBottom: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: getScrimColor(PANEL_SCRIM_OPACITY),
  },
  switchRow: { justifyContent: "center" },
});
