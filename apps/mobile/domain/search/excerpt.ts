import { collapseWhitespace, truncateText } from "../text";
import { findPhraseRanges, type SearchPhrase, type TextRange } from "./searchQuery";

const LEADING_CONTEXT_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function findMatches(text: string, phrases: SearchPhrase[]): TextRange[] {
  return phrases
    .flatMap((phrase) => findPhraseRanges(text, phrase))
    .sort((first, second) => first.start - second.start);
}

/** Joins each phrase's first matching line. Returns the start of `text` if nothing matches. */
export function createExcerpt(text: string, phrases: SearchPhrase[]): string {
  const lines = text.split("\n");
  const matchingLines = phrases.flatMap(
    (phrase) => lines.find((line) => findPhraseRanges(line, phrase).length > 0) ?? [],
  );
  const passage = collapseWhitespace([...new Set(matchingLines)].join(" … ") || text);
  const matchStart = findMatches(passage, phrases)[0]?.start ?? 0;
  const start = passage.lastIndexOf(" ", matchStart - LEADING_CONTEXT_LENGTH) + 1;
  return truncateText(
    `${start > 0 ? "…" : ""}${passage.slice(start)}`,
    MAX_EXCERPT_LENGTH,
  );
}

export function splitAtMatches(text: string, phrases: SearchPhrase[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { start, end } of findMatches(text, phrases)) {
    if (start < position) continue;
    segments.push({ text: text.slice(position, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    position = end;
  }
  return [...segments, { text: text.slice(position), isMatch: false }];
}
