import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FONTS, SPACING } from "../../constants/tokens";
import type { Interpretation } from "../../domain/dreams/dream";
import { formatSymbolName } from "../../domain/patterns/symbolName";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { ChipGroup } from "../ui/Chip";
import { FadeIn } from "../ui/FadeIn";
import { Skeleton } from "../ui/Skeleton";
import { ReflectionCard } from "./ReflectionCard";

const SKELETON_LINE_WIDTHS = ["45%", "100%", "92%", "96%", "68%"] as const;

interface InterpretationSectionsProps {
  interpretation: Interpretation;
}

export function InterpretationSections({
  interpretation: { symbols, themes, wakingLinks, questions },
}: InterpretationSectionsProps): ReactNode {
  return (
    <FadeIn style={styles.stack}>
      <ReflectionCard icon="key" title="Symbols">
        {symbols.map(({ symbol, reflection }, index) => (
          <AppText key={index} selectable>
            <AppText style={styles.symbol}>{formatSymbolName(symbol)}.</AppText>{" "}
            {reflection}
          </AppText>
        ))}
      </ReflectionCard>
      <ReflectionCard icon="heart" title="Emotional themes">
        <ChipGroup>
          {themes.map((theme, index) => (
            <Badge key={index} label={theme} />
          ))}
        </ChipGroup>
      </ReflectionCard>
      <ReflectionCard icon="sunny" title="Links to waking life">
        <AppText selectable>{wakingLinks}</AppText>
      </ReflectionCard>
      <ReflectionCard icon="help-circle" title="Questions to reflect on">
        {questions.map((question, index) => (
          <AppText key={index} selectable>
            {question}
          </AppText>
        ))}
      </ReflectionCard>
      <AppText variant="caption" color="textMuted" align="center">
        Written by AI, as possibilities to consider. You know your dream best.
      </AppText>
    </FadeIn>
  );
}

export function PendingInterpretation(): ReactNode {
  return (
    <ReflectionCard icon="sparkles" title="Reflecting on your dream">
      <View accessible role="progressbar" aria-label="Interpreting" style={styles.stack}>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={12} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        You can leave this screen. The reflection will be waiting here.
      </AppText>
    </ReflectionCard>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  symbol: { fontFamily: FONTS.bold },
});
