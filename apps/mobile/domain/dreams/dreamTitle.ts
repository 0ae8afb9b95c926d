import { collapseWhitespace, truncateText } from "../text";

const MAX_WORD_COUNT = 6;
const MAX_LENGTH = 40;
const TRAILING_FUNCTION_WORDS =
  /(?: (?:an?|the|my|his|our|their|and|but|or|of|to|in|on|at|for|from|with|into|that|was|were|I))+$/i;
const TRAILING_PUNCTUATION = /[\s.,;:–—-]+$/;

function truncateAtWord(text: string): string {
  if (text.length <= MAX_LENGTH) return text;
  const wordEnd = text.lastIndexOf(" ", MAX_LENGTH);
  return wordEnd > 0 ? text.slice(0, wordEnd) : truncateText(text, MAX_LENGTH);
}

/** Returns the first words of `description`, up to the end of its first sentence. */
export function deriveTitle(description: string): string {
  const words = collapseWhitespace(description).split(" ", MAX_WORD_COUNT).join(" ");
  // Three lowercase letters before the full stop exclude abbreviations such as "Mrs.".
  const sentence = words.replace(/([a-z]{3}[.!?]) .*/, "$1");
  const title = truncateAtWord(sentence)
    .replace(TRAILING_FUNCTION_WORDS, "")
    .replace(TRAILING_PUNCTUATION, "");
  return title || "Untitled dream";
}
