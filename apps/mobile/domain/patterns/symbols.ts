import type { DreamEntry } from "../dreams/dream";
import { collapseWhitespace, foldText } from "../text";

export interface DreamSymbols extends Pick<DreamEntry, "id" | "wakeEmotion"> {
  /** The dream's tags, followed by the symbols of its interpretation. */
  symbolNames: string[];
}

/** Identifies a symbol without its text, so that it can be a route parameter. */
interface SymbolReference {
  dreamId: string;
  symbolIndex: number;
}

export interface SymbolGroup {
  key: string;
  label: string;
  reference: SymbolReference;
  dreamIds: string[];
}

const LEADING_ARTICLE = /^(?:an?|the) /i;

/**
 * Returns a stem that a noun shares with its regular plural. The singular is shortened too,
 * because spelling does not separate "bus-es" from "house-s", or "bab-ies" from "movie-s".
 */
function stemNoun(word: string): string {
  return word
    .replace(/([^s])s$/, "$1")
    .replace(/(s|x|z|ch|sh|o)e$/, "$1")
    .replace(/([^s])s$/, "$1")
    .replace(/ie$/, "y");
}

function removeArticle(name: string): string {
  return collapseWhitespace(name).replace(LEADING_ARTICLE, "");
}

/** Names that differ only in case, accents, a leading article or a regular plural share a key. */
export function getSymbolKey(name: string): string {
  return foldText(removeArticle(name)).split(" ").map(stemNoun).join(" ");
}

export function formatSymbolLabel(name: string): string {
  return removeArticle(name).replace(/^./u, (letter) => letter.toUpperCase());
}

/** Returns the most frequent group first. A group's label comes from its first occurrence. */
export function groupSymbols(dreams: Omit<DreamSymbols, "wakeEmotion">[]): SymbolGroup[] {
  const groups = new Map<string, SymbolGroup>();
  for (const { id: dreamId, symbolNames } of dreams) {
    symbolNames.forEach((name, symbolIndex) => {
      const key = getSymbolKey(name);
      const group = groups.get(key) ?? {
        key,
        label: formatSymbolLabel(name),
        reference: { dreamId, symbolIndex },
        dreamIds: [],
      };
      if (group.dreamIds.at(-1) !== dreamId) group.dreamIds.push(dreamId);
      groups.set(key, group);
    });
  }
  return [...groups.values()].sort(
    (first, second) => second.dreamIds.length - first.dreamIds.length,
  );
}

export function findRecurringSymbols(dreams: DreamSymbols[]): SymbolGroup[] {
  return groupSymbols(dreams).filter((group) => group.dreamIds.length > 1);
}
