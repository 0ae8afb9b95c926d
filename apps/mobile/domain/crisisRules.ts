// The server's moderation/rules.py implements the same algorithm. Change both together.
import ruleSet from "@stillmere/shared/crisisRules.json";
import replyTemplates from "@stillmere/shared/replyTemplates.json";
import { z } from "zod";

import { findSpans, type IndexedText, indexText, listIndexes } from "./crisisMatcher";
import { findNarration } from "./crisisNarration";
import { SENTENCE_END } from "./crisisTokens";

const crisisCategorySchema = z.enum(["self_harm", "violence"]);

export type CrisisCategory = z.infer<typeof crisisCategorySchema>;

type CrisisGroup = (typeof ruleSet.groups)[number];

function findExcludedIndexes(text: IndexedText): number[] {
  return ruleSet.exclusions
    .flatMap((group) => group.rules)
    .flatMap((rule) => findSpans(text, rule.pattern))
    .flatMap(listIndexes);
}

function matchesGroup(
  group: CrisisGroup,
  text: IndexedText,
  skippedIndexes: Set<number>,
): boolean {
  // A period also belongs to the adjacent sentence, so it is never skipped.
  const isSkipped = (index: number): boolean =>
    skippedIndexes.has(index) && text.tokens[index] !== SENTENCE_END;
  const matchingRules = group.rules.filter((rule) =>
    findSpans(text, rule.pattern).some((span) => !listIndexes(span).some(isSkipped)),
  );
  if (matchingRules.length < group.minimum_matches) return false;
  return group.unless === undefined || findSpans(text, group.unless).length === 0;
}

/**
 * Returns the category of the first group that matches `text`, or null. Dream narration
 * alone does not match. `isDreamReport` states that `text` is a dream journal entry;
 * without it, narration is inferred from `text`.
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

  const matchingGroup = ruleSet.groups.find((group) =>
    matchesGroup(group, indexedText, selectSkippedIndexes(group.narration_threshold)),
  );
  return matchingGroup ? crisisCategorySchema.parse(matchingGroup.category) : null;
}

export function getReplyTemplate(category: CrisisCategory): string {
  return replyTemplates[category];
}
