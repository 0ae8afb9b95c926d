import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/tokens";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRelatedDreams } from "../../hooks/usePatterns";
import { SymbolChips } from "../patterns/SymbolChips";
import { SectionTitle } from "../ui/Section";
import { DreamCard } from "./DreamCard";

interface RelatedDreamsSectionProps {
  dreamId: string;
}

export function RelatedDreamsSection({ dreamId }: RelatedDreamsSectionProps): ReactNode {
  const now = useCurrentTime();
  const { data: related } = useRelatedDreams(dreamId);
  if (!related || related.dreams.length === 0) return null;

  return (
    <>
      <SectionTitle style={styles.title}>Dreams that share a symbol</SectionTitle>
      <SymbolChips symbols={related.symbols} />
      {related.dreams.map((dream) => (
        <DreamCard key={dream.id} dream={dream} now={now} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md },
});
