import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import {
  formatSeparatorTime,
  isAiReminderDue,
  isTimeSeparatorDue,
} from "../../domain/companion/timeline";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLocale } from "../../hooks/useDevice";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";

interface TimelineMarkersProps {
  timestamp: string;
  previousTimestamp: string | undefined;
  conversationTimestamp: string;
}

/** What precedes a message: its time after a pause, and the periodic AI reminder. */
export function TimelineMarkers({
  timestamp,
  previousTimestamp,
  conversationTimestamp,
}: TimelineMarkersProps): ReactNode {
  if (!previousTimestamp) return <TimeSeparator timestamp={timestamp} />;
  return (
    <>
      {isTimeSeparatorDue(timestamp, previousTimestamp) && (
        <TimeSeparator timestamp={timestamp} />
      )}
      {isAiReminderDue(timestamp, previousTimestamp, conversationTimestamp) && (
        <View style={styles.marker}>
          <Banner
            icon="information-circle-outline"
            message="A reminder: your companion is an AI, not a person. Take a break whenever you need one."
          />
        </View>
      )}
    </>
  );
}

function TimeSeparator({
  timestamp,
}: Pick<TimelineMarkersProps, "timestamp">): ReactNode {
  const label = formatSeparatorTime(new Date(timestamp), useCurrentTime(), useLocale());
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.marker}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marker: { paddingBottom: SPACING.md },
});
