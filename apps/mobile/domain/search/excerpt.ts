import { collapseWhitespace, truncateText } from "../text";
import { findPhraseRanges, type SearchPhrase, type TextRange } from "./searchQuery";

const LEADING_CONTEXT_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 200;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `fullText` into plain and matching segments, from shortly before the first match. */
export function createExcerpt(
  fullText: string,
  phrases: SearchPhrase[],
): ExcerptSegment[] {
  const line = convertToSingleLine(fullText);
  const contextStart =
    (findMatches(line, phrases)[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH;
  const excerptStart = line.lastIndexOf(" ", contextStart) + 1;
  const text = truncateText(line.slice(excerptStart), MAX_EXCERPT_LENGTH);

  const segments: ExcerptSegment[] =
    excerptStart > 0 ? [{ text: "…", isMatch: false }] : [];
  let position = 0;
  for (const { start, end } of findMatches(text, phrases)) {
    if (start < position) continue;
    segments.push({ text: text.slice(position, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    position = end;
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}

function findMatches(text: string, phrases: SearchPhrase[]): TextRange[] {
  return phrases
    .flatMap((phrase) => findPhraseRanges(text, phrase))
    .sort((first, second) => first.start - second.start);
}

/** A line that ends in a word, such as a tag or a title, is followed by a visible separator. */
function convertToSingleLine(text: string): string {
  return collapseWhitespace(text.trim().replace(/([\p{L}\p{N}])\n/gu, "$1 · "));
}
