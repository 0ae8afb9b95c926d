import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FONTS, SPACING } from "../../constants/tokens";
import { createStylesHook } from "../../context/PaletteContext";
import type { SearchResult } from "../../db/search";
import { formatDate } from "../../domain/dateFormat";
import { createExcerpt } from "../../domain/search/excerpt";
import type { SearchPhrase } from "../../domain/search/searchQuery";
import { truncateText } from "../../domain/text";
import { useLocale } from "../../hooks/useDevice";
import { AppText } from "../ui/AppText";
import { PressableCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";

const SPOKEN_EXCERPT_LENGTH = 160;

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
  const styles = useStyles();
  const router = useRouter();
  const locale = useLocale();

  const { label, icon } = RESULT_KINDS[result.kind];
  const date = parseISO(result.date);
  const subtitle = `${label} · ${formatDate(date, isThisYear(date) ? "dayMonth" : "dayMonthYear", locale)}`;
  const excerpt = createExcerpt(result.text, phrases);
  const spokenExcerpt = truncateText(
    excerpt.map(({ text }) => text).join(""),
    SPOKEN_EXCERPT_LENGTH,
  );
  const route =
    result.kind === "message"
      ? `/conversation/${result.parentId}?messageId=${result.id}`
      : `/dream/${result.parentId}`;

  return (
    <PressableCard
      aria-label={`${result.title}, ${subtitle}, ${spokenExcerpt}`}
      onPress={() => router.push(route)}
      style={styles.card}
    >
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {result.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText color="textMuted" numberOfLines={3}>
        {excerpt.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} color="accent" style={styles.match}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </PressableCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  heading: { flex: 1 },
  match: { fontFamily: FONTS.bold, backgroundColor: colors.accentSoft },
}));
