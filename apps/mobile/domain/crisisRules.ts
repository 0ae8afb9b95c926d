// The server's moderation/rules.py implements the same algorithm. Change both together.
import ruleSet from "@stillmere/shared/crisisRules.json";
import replyTemplates from "@stillmere/shared/replyTemplates.json";
import { z } from "zod";

import { removeNarration, scoreNarration } from "./crisisNarration";
import { compilePattern, normalizeCrisisText, parseKeywords } from "./crisisPatterns";

const crisisCategorySchema = z.enum(["self_harm", "violence"]);

export type CrisisCategory = z.infer<typeof crisisCategorySchema>;

interface CompiledRule {
  keywords: string[];
  pattern: RegExp;
}

interface CompiledGroup {
  category: CrisisCategory;
  minimumMatches: number;
  narrationThreshold: number | null;
  rules: CompiledRule[];
  unless: RegExp | null;
}

// Characters searched on each side of a rule's keywords; longer than any realistic match.
const KEYWORD_MARGIN = 150;

function compileRule(
  rule: { keywords?: string; pattern: string },
  flags?: "g",
): CompiledRule {
  return {
    keywords: parseKeywords(rule.keywords ?? ""),
    pattern: compilePattern(rule.pattern, flags),
  };
}

const EXCLUSIONS = ruleSet.exclusions.flatMap((group) =>
  group.rules.map((rule) => compileRule(rule, "g")),
);
const GROUPS: CompiledGroup[] = ruleSet.groups.map((group) => ({
  category: crisisCategorySchema.parse(group.category),
  minimumMatches: group.minimum_matches,
  narrationThreshold: group.narration_threshold,
  rules: group.rules.map((rule) => compileRule(rule)),
  unless: group.unless ? compilePattern(group.unless) : null,
}));

function isCandidate({ keywords }: CompiledRule, tokens: Set<string>): boolean {
  return keywords.length === 0 || keywords.some((keyword) => tokens.has(keyword));
}

function sliceAroundKeywords(text: string, keywords: string[]): string {
  const indexes = keywords
    .flatMap((keyword) => [
      text.indexOf(` ${keyword} `),
      text.lastIndexOf(` ${keyword} `),
    ])
    .filter((index) => index >= 0);
  if (indexes.length === 0) return "";
  const startIndex = Math.max(0, Math.min(...indexes) - KEYWORD_MARGIN);
  return text.slice(startIndex, Math.max(...indexes) + KEYWORD_MARGIN);
}

function matchesRule(rule: CompiledRule, text: string, tokens: Set<string>): boolean {
  if (rule.keywords.length === 0) return rule.pattern.test(text);
  const keywords = rule.keywords.filter((keyword) => tokens.has(keyword));
  return rule.pattern.test(sliceAroundKeywords(text, keywords));
}

function matchesGroup(group: CompiledGroup, text: string, tokens: Set<string>): boolean {
  const matchCount = group.rules.filter((rule) => matchesRule(rule, text, tokens)).length;
  return matchCount >= group.minimumMatches && !group.unless?.test(text);
}

function maskExclusions(text: string, tokens: Set<string>): string {
  return EXCLUSIONS.filter((exclusion) => isCandidate(exclusion, tokens)).reduce(
    (maskedText, exclusion) => maskedText.replace(exclusion.pattern, " #"),
    text,
  );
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
  const fullText = normalizeCrisisText(text);
  const tokens = new Set(fullText.split(" "));
  const narrationScore = isDreamReport ? Infinity : scoreNarration(fullText);
  const maskedText = maskExclusions(fullText, tokens);
  const wakingText = maskExclusions(removeNarration(fullText, isDreamReport), tokens);

  function selectText(narrationThreshold: number | null): string {
    if (narrationThreshold === null) return fullText;
    return narrationScore >= narrationThreshold ? wakingText : maskedText;
  }

  const matchingGroup = GROUPS.find((group) =>
    matchesGroup(group, selectText(group.narrationThreshold), tokens),
  );
  return matchingGroup?.category ?? null;
}

export function getReplyTemplate(category: CrisisCategory): string {
  return replyTemplates[category];
}
