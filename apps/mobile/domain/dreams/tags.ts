import { getSymbolKey } from "../patterns/symbolName";
import { collapseWhitespace, foldText } from "../text";

const MAX_SUGGESTION_COUNT = 6;
// A comma or semicolon of any keyboard, a line break, or the "#" that starts a hashtag.
const TAG_SEPARATOR = /[,;，、،\n]|(?:^|\s)#/;

function splitTags(tagText: string): string[] {
  return tagText
    .split(TAG_SEPARATOR)
    .map((tag) => collapseWhitespace(tag.replace(/^#+/, "")));
}

function removeRepeatedTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    const key = tag.toLowerCase();
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag);
  }
  return [...tagsByKey.values()];
}

export function parseTags(tagText: string): string[] {
  return removeRepeatedTags(splitTags(tagText).filter((tag) => tag !== ""));
}

export function formatTags(tags: string[]): string {
  return tags.join(", ");
}

export interface TagSuggestion {
  tag: string;
  /** The field's text after the user accepts `tag`. */
  completedText: string;
}

/** Suggests the earlier tags that complete the last, unfinished tag of `tagText`. */
export function suggestTags(tagText: string, earlierTags: string[]): TagSuggestion[] {
  const fragments = splitTags(tagText);
  const prefix = foldText(fragments.at(-1) ?? "");
  const finishedTags = fragments.slice(0, -1).filter((tag) => tag !== "");
  const usedKeys = new Set(fragments.map(getSymbolKey));

  return removeRepeatedTags(earlierTags.filter((tag) => foldText(tag).startsWith(prefix)))
    .filter((tag) => !usedKeys.has(getSymbolKey(tag)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((tag) => ({ tag, completedText: `${formatTags([...finishedTags, tag])}, ` }));
}
