import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts code points, the unit of every length limit in the API. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the longest prefix of whole graphemes that has at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  let prefix = "";
  let prefixLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    prefixLength += countCharacters(grapheme);
    if (prefixLength > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

/** Removes case and accents, for comparisons. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Formats a count with an English noun that has a regular plural: "1 dream", "2 dreams". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? "" : "s"}`;
}
