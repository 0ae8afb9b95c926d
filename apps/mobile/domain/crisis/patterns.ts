// Compiles the pattern syntax that docs/safety.md defines, on first use of each pattern.
import ruleSet from "@stillmere/shared/crisisRules.json";

export interface Slot {
  kind: "required" | "optional" | "forbidden" | "gap";
  maximumCount: number;
  words: string[];
  /** The slot's phrases and the entries of its terms. */
  subpatterns: Slot[][];
}

const GAP_LENGTHS = new Map(Object.entries({ "..": 3, "...": 10 }));
const MAXIMUM_REPEATS = new Map(Object.entries({ "?": 1, "*": 6 }));
const TERMS = new Map(Object.entries(ruleSet.terms));
const slotsBySource = new Map<string, Slot>();

export function compilePattern(source: string): Slot[] {
  return source.split(" ").map((slotSource) => {
    const slot = slotsBySource.get(slotSource) ?? compileSlot(slotSource);
    slotsBySource.set(slotSource, slot);
    return slot;
  });
}

function compileSlot(source: string): Slot {
  const words: string[] = [];
  const subpatterns: Slot[][] = [];
  const gapLength = GAP_LENGTHS.get(source);
  if (gapLength) return { kind: "gap", maximumCount: gapLength, words, subpatterns };

  for (const alternative of source.replace(/[!?*]/g, "").split("/")) {
    if (alternative.startsWith("{"))
      subpatterns.push(...getTermEntries(alternative.slice(1, -1)).map(compilePattern));
    else if (alternative.includes("_"))
      subpatterns.push(compilePattern(alternative.replaceAll("_", " ")));
    else words.push(alternative);
  }
  const maximumCount = MAXIMUM_REPEATS.get(source.slice(-1));
  if (maximumCount) return { kind: "optional", maximumCount, words, subpatterns };
  const kind = source.startsWith("!") ? "forbidden" : "required";
  return { kind, maximumCount: 1, words, subpatterns };
}

function getTermEntries(name: string): string[] {
  const entries = TERMS.get(name);
  if (!entries) throw new Error(`crisisRules.json does not define term "${name}"`);
  return entries;
}
