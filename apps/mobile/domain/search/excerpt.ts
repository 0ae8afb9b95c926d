import { collapseWhitespace, removeMarkdownEmphasis } from "../text";
import { findPhraseRanges, type SearchPhrase } from "./searchQuery";

const LEADING_CONTEXT_LENGTH = 40;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `fullText` into plain and matching segments, from shortly before the first match. */
export function createExcerpt(
  fullText: string,
  phrases: SearchPhrase[],
): ExcerptSegment[] {
  const text = convertToSingleLine(removeMarkdownEmphasis(fullText));
  const ranges = phrases
    .flatMap((phrase) => findPhraseRanges(text, phrase))
    .sort((first, second) => first.start - second.start);

  const contextStart = (ranges[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH;
  let position = text.lastIndexOf(" ", contextStart) + 1;
  const segments: ExcerptSegment[] = position > 0 ? [{ text: "…", isMatch: false }] : [];

  for (const { start, end } of ranges) {
    if (start < position) continue;
    segments.push({ text: text.slice(position, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    position = end;
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}

/** A line that ends in a word, such as a tag or a title, is followed by a visible separator. */
function convertToSingleLine(text: string): string {
  return collapseWhitespace(text.trim().replace(/([\p{L}\p{N}])\n/gu, "$1 · "));
}
