// The server's moderation/rules.py implements the same algorithm. Change both together.
import ruleSet from "@stillmere/shared/crisisRules.json";
import replyTemplates from "@stillmere/shared/replyTemplates.json";
import * as z from "zod";

import { findSpans, type IndexedText, indexText, listIndexes } from "./matcher";
import { findNarration, sumWeights } from "./narration";
import { SENTENCE_END } from "./tokens";

const crisisCategorySchema = z.enum(["self_harm", "violence"]);

export type CrisisCategory = z.infer<typeof crisisCategorySchema>;

type CrisisGroup = (typeof ruleSet.groups)[number];

function findExcludedIndexes(text: IndexedText): number[] {
  return ruleSet.exclusions
    .flatMap((group) => group.rules)
    .flatMap((rule) => findSpans(text, rule.pattern))
    .flatMap(listIndexes);
}

/** Returns the total weight of the rules that match outside `skippedIndexes`. */
function scoreGroup(
  group: CrisisGroup,
  text: IndexedText,
  skippedIndexes: Set<number>,
): number {
  // A period also belongs to the adjacent sentence, so it is never skipped.
  const isSkipped = (index: number): boolean =>
    skippedIndexes.has(index) && text.tokens[index] !== SENTENCE_END;
  const matchingRules = group.rules.filter((rule) =>
    findSpans(text, rule.pattern).some((span) => !listIndexes(span).some(isSkipped)),
  );
  return sumWeights(matchingRules);
}

/**
 * Returns the category of the first group that reaches `minimum_score`, or null. Dream
 * narration alone does not match. `isDreamReport` states that `text` is a dream journal
 * entry; without it, narration is inferred from `text`.
 */
export function detectCrisis(
  text: string,
  { isDreamReport = false }: { isDreamReport?: boolean } = {},
): CrisisCategory | null {
  const indexedText = indexText(text);
  const { score, explicitIndexes, inferredIndexes } = findNarration(
    indexedText,
    isDreamReport,
  );
  const excludedIndexes = new Set([
    ...findExcludedIndexes(indexedText),
    ...explicitIndexes,
  ]);
  const excludedOrNarratedIndexes = new Set([...excludedIndexes, ...inferredIndexes]);

  function selectSkippedIndexes(threshold: number | null): Set<number> {
    if (threshold === null) return new Set();
    return score >= threshold ? excludedOrNarratedIndexes : excludedIndexes;
  }

  const matchingGroup = ruleSet.groups.find((group) => {
    const skippedIndexes = selectSkippedIndexes(group.narration_threshold);
    return scoreGroup(group, indexedText, skippedIndexes) >= ruleSet.minimum_score;
  });
  return matchingGroup ? crisisCategorySchema.parse(matchingGroup.category) : null;
}

export function getReplyTemplate(category: CrisisCategory): string {
  return replyTemplates[category];
}
