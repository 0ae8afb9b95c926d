import type { DreamEntry } from "../dreams/dream";
import { formatSymbolLabel, getSymbolKey } from "./symbolName";

export interface DreamSymbols extends Pick<DreamEntry, "id" | "wakeEmotion"> {
  /** The dream's tags, followed by the symbols of its interpretation. */
  symbolNames: string[];
}

export interface SymbolOccurrence {
  key: string;
  label: string;
  /** Identifies the symbol without its text, so that it can be a route parameter. */
  reference: { dreamId: string; symbolIndex: number };
}

export interface RecurringSymbol extends SymbolOccurrence {
  dreamCount: number;
}

/** Names repeat across dreams, and normalizing one costs more than reading its row. */
type SymbolCache = Map<string, Pick<SymbolOccurrence, "key" | "label">>;

/** Returns each of the dream's symbols once, also when a tag repeats it. */
function listOccurrences(
  { id, symbolNames }: DreamSymbols,
  cache: SymbolCache,
): SymbolOccurrence[] {
  return symbolNames
    .map((name, symbolIndex) => {
      const { key, label } = cache.get(name) ?? {
        key: getSymbolKey(name),
        label: formatSymbolLabel(name),
      };
      cache.set(name, { key, label });
      return { key, label, reference: { dreamId: id, symbolIndex } };
    })
    .filter(
      ({ key }, index, all) => all.findIndex((other) => other.key === key) === index,
    );
}

/** Returns the most frequent symbol first. Its shortest spelling is its label: "Door", not "Doors". */
export function findRecurringSymbols(dreams: DreamSymbols[]): RecurringSymbol[] {
  const symbolsByKey = new Map<string, RecurringSymbol>();
  const cache: SymbolCache = new Map();
  for (const occurrence of dreams.flatMap((dream) => listOccurrences(dream, cache))) {
    const symbol = symbolsByKey.get(occurrence.key) ?? { ...occurrence, dreamCount: 0 };
    const shortest = occurrence.label.length < symbol.label.length ? occurrence : symbol;
    symbolsByKey.set(symbol.key, { ...shortest, dreamCount: symbol.dreamCount + 1 });
  }
  return [...symbolsByKey.values()]
    .filter(({ dreamCount }) => dreamCount > 1)
    .sort((first, second) => second.dreamCount - first.dreamCount);
}

export interface SharedSymbols {
  symbols: SymbolOccurrence[];
  /** The dreams that have one of `symbols`. The one that has the most comes first. */
  dreamIds: string[];
}

/** Returns the symbols of `dream` that also occur in `otherDreams`. */
export function findSharedSymbols(
  dream: DreamSymbols,
  otherDreams: DreamSymbols[],
): SharedSymbols {
  const cache: SymbolCache = new Map();
  const ownSymbols = listOccurrences(dream, cache);
  const matches = otherDreams
    .map((other) => {
      const keys = listOccurrences(other, cache).map(({ key }) => key);
      return {
        id: other.id,
        symbols: ownSymbols.filter(({ key }) => keys.includes(key)),
      };
    })
    .filter(({ symbols }) => symbols.length > 0)
    .sort((first, second) => second.symbols.length - first.symbols.length);

  return {
    symbols: [...new Set(matches.flatMap(({ symbols }) => symbols))],
    dreamIds: matches.map(({ id }) => id),
  };
}
