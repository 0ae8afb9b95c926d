import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SCREEN_PADDING, SPACING } from "../../constants/tokens";
import { showsCaptionsSetting } from "../../domain/meditate/captions";
import { useCaptionText } from "../../hooks/usePlayback";
import { useSetting } from "../../hooks/useSetting";
import { AppText } from "../ui/AppText";
import { ArtworkChip } from "../ui/ArtworkChip";
import { ChipGroup } from "../ui/Chip";
import { FadeIn } from "../ui/FadeIn";
import { ScreenWakeLock } from "../ui/ScreenWakeLock";
import { getScrimColor, PANEL_SCRIM_OPACITY } from "./scrim";

/** Reserved for a cue of three lines, so that the controls below do not move between cues. */
const CAPTION_AREA_HEIGHT = 110;

interface CaptionsProps {
  isPlaying: boolean;
}

/** The sentence being spoken, if the user turned captions on. */
export function Captions({ isPlaying }: CaptionsProps): ReactNode {
  const [showsCaptions] = useSetting(showsCaptionsSetting);
  const text = useCaptionText();
  const { fontScale } = useWindowDimensions();
  if (!showsCaptions) return null;
  return (
    <View style={[styles.area, { minHeight: CAPTION_AREA_HEIGHT * fontScale }]}>
      {isPlaying && <ScreenWakeLock tag="captions" />}
      {text !== null && (
        <FadeIn key={text} style={styles.caption}>
          <AppText variant="bodyMedium" align="center">
            {text}
          </AppText>
        </FadeIn>
      )}
    </View>
  );
}

export function CaptionsSwitch(): ReactNode {
  const [showsCaptions, setShowsCaptions] = useSetting(showsCaptionsSetting);
  return (
    <ChipGroup style={styles.switchRow}>
      <ArtworkChip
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
  area: { justifyContent: "flex-end" },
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
