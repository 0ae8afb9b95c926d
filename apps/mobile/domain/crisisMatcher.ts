// Finds the matches of compiled patterns. Every slot is bounded, so time is linear.
import ruleSet from "@stillmere/shared/crisisRules.json";

import { compilePattern, type Slot } from "./crisisPatterns";
import { SENTENCE_END, tokenizeText } from "./crisisTokens";

/** The start index and the exclusive end index of a run of tokens. */
export type Span = [start: number, end: number];

export interface IndexedText {
  tokens: string[];
  spansByPhrase: Map<string, Span[]>;
}

const { groups, exclusions, narration } = ruleSet;
const RULES = [
  ...[...groups, ...exclusions].flatMap((group) => group.rules),
  ...narration.cues,
  narration.start,
  ...narration.ends,
  narration.aside,
];
const SOURCES = [
  ...RULES.map((rule) => rule.pattern),
  ...groups.flatMap((group) => group.unless ?? []),
];
const PATTERNS = new Map(SOURCES.map((source) => [source, compilePattern(source)]));
const PHRASES = new Set(
  [...PATTERNS.values()].flat().flatMap((slot) => [...slot.phrases]),
);
const PHRASE_PREFIXES = new Set([...PHRASES].flatMap(listPrefixes));

function listPrefixes(phrase: string): string[] {
  return phrase
    .split(" ")
    .map((_word, index, words) => words.slice(0, index + 1).join(" "));
}

function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
}

export function listIndexes([start, end]: Span): number[] {
  return Array.from({ length: end - start }, (_value, offset) => start + offset);
}

/** Returns the tokens of `text` and the spans at which the rule set's phrases occur. */
export function indexText(text: string): IndexedText {
  const tokens = tokenizeText(text);
  const spansByPhrase = new Map<string, Span[]>();
  for (let start = 0; start < tokens.length; start += 1) {
    for (let end = start + 1; end <= tokens.length; end += 1) {
      const phrase = tokens.slice(start, end).join(" ");
      if (!PHRASE_PREFIXES.has(phrase)) break;
      appendValue(spansByPhrase, phrase, [start, end]);
    }
  }
  return { tokens, spansByPhrase };
}

function findPhrases({ spansByPhrase }: IndexedText, slot: Slot): Span[] {
  return [...spansByPhrase.keys()]
    .filter((phrase) => slot.phrases.has(phrase))
    .flatMap((phrase) => spansByPhrase.get(phrase) ?? []);
}

function applyGap({ tokens }: IndexedText, [start, end]: Span, slot: Slot): Span[] {
  const gapTokens = tokens.slice(end, end + slot.maximumCount);
  const gapLength = [...gapTokens, SENTENCE_END].indexOf(SENTENCE_END);
  return listIndexes([end, end + gapLength + 1]).map((gapEnd) => [start, gapEnd]);
}

function applySlot(text: IndexedText, spans: Span[], slot: Slot): Span[] {
  if (spans.length === 0) return spans;
  if (slot.kind === "gap") return spans.flatMap((span) => applyGap(text, span, slot));
  const endsByStart = new Map<number, number[]>();
  for (const [start, end] of findPhrases(text, slot))
    appendValue(endsByStart, start, end);
  if (slot.kind === "forbidden") return spans.filter(([, end]) => !endsByStart.has(end));

  let matches = slot.kind === "optional" ? spans : [];
  let extendedSpans = spans;
  for (let count = 0; count < slot.maximumCount; count += 1) {
    extendedSpans = extendedSpans.flatMap(([start, index]) =>
      (endsByStart.get(index) ?? []).map((end): Span => [start, end]),
    );
    matches = matches.concat(extendedSpans);
  }
  return matches;
}

/** Returns the span of every match of `pattern`, which must be in the rule set. */
export function findSpans(text: IndexedText, pattern: string): Span[] {
  const [firstSlot, ...slots] = PATTERNS.get(pattern) ?? [];
  if (!firstSlot)
    throw new Error(`crisisRules.json does not contain pattern "${pattern}"`);
  return slots.reduce(
    (spans, slot) => applySlot(text, spans, slot),
    findPhrases(text, firstSlot),
  );
}
