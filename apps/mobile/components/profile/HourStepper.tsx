import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ArtworkName } from "../../constants/artwork";
import { SPACING } from "../../constants/tokens";
import { useDependencies } from "../../context/RuntimeContext";
import { formatHour, shiftHour } from "../../domain/profile/dailyRhythm";
import { useLocale } from "../../hooks/useDevice";
import { useScaledWindow } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { ArtworkTile } from "./ArtworkTile";

/** A narrower window cannot fit "11:00 PM" beside the artwork. */
const ARTWORK_MIN_WINDOW_WIDTH = 375;

interface HourStepperProps {
  label: string;
  earlierLabel: string;
  laterLabel: string;
  artwork: ArtworkName;
  hour: number;
  onChange: (hour: number) => void;
}

export function HourStepper({
  label,
  earlierLabel,
  laterLabel,
  artwork,
  hour,
  onChange,
}: HourStepperProps): ReactNode {
  const locale = useLocale();
  const { accessibility, haptics } = useDependencies();
  const showsArtwork = useScaledWindow().width >= ARTWORK_MIN_WINDOW_WIDTH;

  function handleStep(hourCount: number): void {
    const newHour = shiftHour(hour, hourCount);
    haptics.playSelection();
    accessibility.announce(formatHour(newHour, locale));
    onChange(newHour);
  }

  return (
    <Card style={styles.card}>
      {showsArtwork && <ArtworkTile artwork={artwork} />}
      <View accessible style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant={locale.uses24HourClock ? "title" : "sheetTitle"}>
          {formatHour(hour, locale)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton icon="remove" label={earlierLabel} onPress={() => handleStep(-1)} />
        <IconButton icon="add" label={laterLabel} onPress={() => handleStep(1)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.md },
  text: { flexGrow: 1 },
  buttons: { flexDirection: "row", gap: SPACING.sm },
});
