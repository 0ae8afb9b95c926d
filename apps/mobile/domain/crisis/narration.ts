import ruleSet from "@stillmere/shared/crisisRules.json";

import { findSpans, type IndexedText, listIndexes } from "./matcher";
import { SENTENCE_END } from "./tokens";

interface Narration {
  score: number;
  /** Token indexes that the text itself attributes to a dream, as in "I dreamt that". */
  explicitIndexes: number[];
  /** Token indexes that are narration if `score` reaches a group's threshold. */
  inferredIndexes: number[];
}

const RULES = ruleSet.narration;

/** Returns the distinct start indexes of the matches of `rules`, in ascending order. */
function findStarts(text: IndexedText, ...rules: { pattern: string }[]): number[] {
  const spans = rules.flatMap((rule) => findSpans(text, rule.pattern));
  return [...new Set(spans.map(([start]) => start))].sort((left, right) => left - right);
}

function findExplicitIndexes(
  tokens: string[],
  starts: number[],
  ends: number[],
): number[] {
  const endIndexes = new Set(ends);
  const indexes = new Set<number>();
  for (const start of starts) {
    let index = start + 1;
    while (
      tokens[index] !== SENTENCE_END &&
      !endIndexes.has(index) &&
      !indexes.has(index)
    ) {
      indexes.add(index);
      index += 1;
    }
  }
  return [...indexes];
}

/** Returns `indexes` without those of the sentences that match the `waking_sentence` rule. */
function removeWakingSentences(text: IndexedText, indexes: number[]): number[] {
  let sentenceCount = 0;
  const sentenceNumbers = text.tokens.map((token) => {
    if (token === SENTENCE_END) sentenceCount += 1;
    return sentenceCount;
  });
  const starts = findStarts(text, RULES.waking_sentence);
  const wakingNumbers = new Set(starts.map((start) => sentenceNumbers[start]));
  return indexes.filter((index) => !wakingNumbers.has(sentenceNumbers[index]));
}

export function sumWeights(rules: { weight: number }[]): number {
  return rules.reduce((sum, rule) => sum + rule.weight, 0);
}

export function findNarration(text: IndexedText, isDreamReport: boolean): Narration {
  const starts = findStarts(text, RULES.start);
  const ends = findStarts(text, ...RULES.ends);
  const cues = RULES.cues.flatMap((cue) =>
    findStarts(text, cue).map((index) => ({ index, weight: cue.weight })),
  );
  const score = sumWeights(cues) + (starts.length > 0 ? RULES.start.weight : 0);

  let start = starts[0] ?? 0;
  // Text that reads as narration before it names the dream is already part of the dream.
  const precedingScore = sumWeights(cues.filter((cue) => cue.index < start));
  if (isDreamReport || precedingScore >= RULES.start.weight) start = 0;
  const end = ends.find((index) => index >= start) ?? text.tokens.length;
  return {
    score: isDreamReport ? Infinity : score,
    explicitIndexes: findExplicitIndexes(text.tokens, starts, ends),
    inferredIndexes: removeWakingSentences(text, listIndexes([start, end])),
  };
}
