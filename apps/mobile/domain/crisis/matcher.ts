// Finds the matches of patterns. Every slot is bounded, so time is linear. The server expands
// terms into phrases at start-up; this matcher recurses into them, so import does no work.
import { compilePattern, type Slot } from "./patterns";
import { SENTENCE_END, tokenizeText } from "./tokens";

/** The start index and the exclusive end index of a run of tokens. */
type Span = [start: number, end: number];

export interface IndexedText {
  tokens: string[];
  spansByWord: Map<string, Span[]>;
  /** Caches the results of `findAlternatives`. */
  spansBySlot: Map<Slot, Span[]>;
}

function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
}

export function listIndexes([start, end]: Span): number[] {
  return Array.from({ length: end - start }, (_value, offset) => start + offset);
}

export function indexText(text: string): IndexedText {
  const tokens = tokenizeText(text);
  const spansByWord = new Map<string, Span[]>();
  tokens.forEach((token, index) => appendValue(spansByWord, token, [index, index + 1]));
  return { tokens, spansByWord, spansBySlot: new Map() };
}

/** Returns the span of every occurrence of one of `slot`'s words or subpatterns. */
function findAlternatives(text: IndexedText, slot: Slot): Span[] {
  const cachedSpans = text.spansBySlot.get(slot);
  if (cachedSpans) return cachedSpans;
  const spans: Span[] = [];
  for (const word of slot.words)
    for (const span of text.spansByWord.get(word) ?? []) spans.push(span);
  for (const slots of slot.subpatterns)
    for (const span of matchSlots(text, slots)) spans.push(span);
  text.spansBySlot.set(slot, spans);
  return spans;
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
  for (const [start, end] of findAlternatives(text, slot))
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

function matchSlots(text: IndexedText, slots: Slot[]): Span[] {
  for (const slot of slots)
    if (slot.kind === "required" && findAlternatives(text, slot).length === 0) return [];
  return slots.reduce<Span[]>(
    (spans, slot, index) =>
      index === 0 ? findAlternatives(text, slot) : applySlot(text, spans, slot),
    [],
  );
}

/** Returns the span of every match of `pattern`, whose first slot must be required. */
export function findSpans(text: IndexedText, pattern: string): Span[] {
  return matchSlots(text, compilePattern(pattern));
}
