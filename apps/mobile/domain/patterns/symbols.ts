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

/** Returns each of the dream's symbols once, also when a tag repeats it. */
function listOccurrences({ id, symbolNames }: DreamSymbols): SymbolOccurrence[] {
  return symbolNames
    .map((name, symbolIndex) => ({
      key: getSymbolKey(name),
      label: formatSymbolLabel(name),
      reference: { dreamId: id, symbolIndex },
    }))
    .filter(
      ({ key }, index, all) => all.findIndex((other) => other.key === key) === index,
    );
}

/** Returns the most frequent symbol first. Its shortest spelling is its label: "Door", not "Doors". */
export function findRecurringSymbols(dreams: DreamSymbols[]): RecurringSymbol[] {
  const symbolsByKey = new Map<string, RecurringSymbol>();
  for (const occurrence of dreams.flatMap(listOccurrences)) {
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
  const ownSymbols = listOccurrences(dream);
  const distinctNames = new Set(otherDreams.flatMap(({ symbolNames }) => symbolNames));
  const keysByName = new Map(
    [...distinctNames].map((name) => [name, getSymbolKey(name)]),
  );
  const matches = otherDreams
    .map(({ id, symbolNames }) => {
      const keys = symbolNames.map((name) => keysByName.get(name));
      return { id, symbols: ownSymbols.filter(({ key }) => keys.includes(key)) };
    })
    .filter(({ symbols }) => symbols.length > 0)
    .sort((first, second) => second.symbols.length - first.symbols.length);

  return {
    symbols: [...new Set(matches.flatMap(({ symbols }) => symbols))],
    dreamIds: matches.map(({ id }) => id),
  };
}
