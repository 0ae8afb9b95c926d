import { isThisYear } from "date-fns/isThisYear";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/tokens";
import type { SearchResult } from "../../db/search";
import { convertToPlainText } from "../../domain/companion/markdown";
import { formatDate } from "../../domain/dateFormat";
import { createExcerpt } from "../../domain/search/excerpt";
import type { SearchPhrase } from "../../domain/search/searchQuery";
import { useLocale } from "../../hooks/useDevice";
import { useHasWidthForDecoration } from "../../hooks/useScaledWindow";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { HighlightedText } from "./HighlightedText";

/** At the default text size. Larger text gets more lines, so that the match stays visible. */
const EXCERPT_LINE_COUNT = 3;

const RESULT_KINDS = {
  message: { label: "Conversation", icon: "chatbubble-ellipses" },
  dream: { label: "Dream", icon: "moon" },
  interpretation: { label: "Dream reflection", icon: "sparkles" },
} as const;

interface SearchResultCardProps {
  result: SearchResult;
  phrases: SearchPhrase[];
}

export function SearchResultCard({ result, phrases }: SearchResultCardProps): ReactNode {
  const router = useRouter();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const showsIcon = useHasWidthForDecoration();

  const { label, icon } = RESULT_KINDS[result.kind];
  const dateStyle = isThisYear(result.date) ? "dayMonth" : "dayMonthYear";
  const subtitle = `${label} · ${formatDate(result.date, dateStyle, locale)}`;
  const plainText =
    result.role === "assistant" ? convertToPlainText(result.text) : result.text;
  const excerpt = createExcerpt(plainText, phrases);
  const route =
    result.kind === "message"
      ? `/conversation/${result.parentId}?messageId=${result.id}`
      : `/dream/${result.parentId}`;

  return (
    <PressableCard
      aria-label={`${result.title}, ${subtitle}, ${excerpt}`}
      onPress={() => router.navigate(route)}
      style={styles.card}
    >
      <View style={styles.header}>
        {showsIcon && <IconTile icon={icon} />}
        <View style={styles.heading}>
          <HighlightedText
            text={result.title}
            phrases={phrases}
            variant="bodyStrong"
            numberOfLines={Math.round(fontScale)}
          />
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
      </View>
      <HighlightedText
        text={excerpt}
        phrases={phrases}
        color="textMuted"
        numberOfLines={Math.round(EXCERPT_LINE_COUNT * fontScale)}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  heading: { flex: 1 },
});
