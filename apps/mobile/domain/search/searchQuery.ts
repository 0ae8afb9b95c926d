import { foldText } from "../text";

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Words that must be adjacent, such as those of "self-care". The last one is a prefix. */
export type SearchPhrase = string[];

export interface TextRange {
  start: number;
  end: number;
}

/** Splits a query at whitespace. Punctuation only separates words, so nothing is an operator. */
export function parseSearchQuery(query: string): SearchPhrase[] {
  return query
    .split(/\s+/)
    .map((part) => part.match(WORD_PATTERN))
    .filter((phrase) => phrase !== null);
}

/** Returns the whole words of `text` that `phrase` matches, ignoring case and accents. */
export function findPhraseRanges(text: string, phrase: SearchPhrase): TextRange[] {
  const words = Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    foldedText: foldText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
  const foldedPhrase = foldText(phrase.join(" "));

  return words.flatMap((firstWord, index) => {
    const candidate = words.slice(index, index + phrase.length);
    const candidateText = candidate.map((word) => word.foldedText).join(" ");
    const lastWord = candidate.at(-1) ?? firstWord;
    return candidateText.startsWith(foldedPhrase)
      ? [{ start: firstWord.start, end: lastWord.end }]
      : [];
  });
}
