import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import type { DreamEntry } from "../../domain/dreams/dream";
import { formatDreamDate } from "../../domain/dreams/dreamDate";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useLocale } from "../../hooks/useDevice";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { ChipGroup } from "../ui/Chip";
import { Section } from "../ui/Section";

const LONG_TITLE_LENGTH = 40;

function describeWaking(emotion: DreamEntry["wakeEmotion"]): string {
  const isAdjective = emotion === "calm" || emotion === "neutral";
  return `Woke ${isAdjective ? "feeling" : "with"} ${emotion}`;
}

interface DreamTextProps {
  dream: DreamEntry;
}

export function DreamText({ dream }: DreamTextProps): ReactNode {
  const date = formatDreamDate(dream.dreamDate, useCurrentTime(), useLocale());
  const titleVariant = dream.title.length > LONG_TITLE_LENGTH ? "sheetTitle" : "title";
  return (
    <View style={styles.container}>
      <View>
        <AppText role="heading" variant={titleVariant}>
          {dream.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {date} · {describeWaking(dream.wakeEmotion)}
        </AppText>
      </View>
      <AppText selectable>{dream.description}</AppText>
      {(dream.recurring || dream.tags.length > 0) && (
        <ChipGroup>
          {dream.recurring && <Badge label="Recurring" icon="repeat" tone="accent" />}
          {dream.tags.map((tag, index) => (
            <Badge key={index} label={tag} icon="pricetag" />
          ))}
        </ChipGroup>
      )}
      {dream.lifeContext !== "" && (
        <View style={styles.lifeContext}>
          <Section title="In your life at the time">
            <AppText selectable color="textMuted">
              {dream.lifeContext}
            </AppText>
          </Section>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginBottom: SPACING.xs },
  lifeContext: { marginTop: SPACING.sm },
});
