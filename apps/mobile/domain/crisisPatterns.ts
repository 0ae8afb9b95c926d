// Compiles the pattern syntax that the description of crisisRules.json defines.
import ruleSet from "@stillmere/shared/crisisRules.json";

export interface Slot {
  kind: "required" | "optional" | "forbidden" | "gap";
  phrases: Set<string>;
  maximumCount: number;
}

const GAP_LENGTHS = new Map(Object.entries({ "..": 3, "...": 10 }));
const MAXIMUM_REPEATS = new Map(Object.entries({ "?": 1, "*": 6 }));
const TERMS = new Map(Object.entries(ruleSet.terms));
const phrasesByTerm = new Map<string, string[]>();

export function compilePattern(source: string): Slot[] {
  return source.split(" ").map(compileSlot);
}

function compileSlot(source: string): Slot {
  const gapLength = GAP_LENGTHS.get(source);
  if (gapLength) return { kind: "gap", phrases: new Set(), maximumCount: gapLength };
  const alternatives = source.replace(/[!?*]/g, "").split("/");
  const phrases = new Set(alternatives.flatMap(expandAlternative));
  const maximumCount = MAXIMUM_REPEATS.get(source.slice(-1));
  if (maximumCount) return { kind: "optional", phrases, maximumCount };
  const kind = source.startsWith("!") ? "forbidden" : "required";
  return { kind, phrases, maximumCount: 1 };
}

function expandAlternative(alternative: string): string[] {
  if (!alternative.startsWith("{")) return [alternative.replaceAll("_", " ")];
  const name = alternative.slice(1, -1);
  const phrases = phrasesByTerm.get(name) ?? TERMS.get(name)?.flatMap(expandEntry);
  if (!phrases) throw new Error(`crisisRules.json does not define term "${name}"`);
  phrasesByTerm.set(name, phrases);
  return phrases;
}

function expandEntry(entry: string): string[] {
  let prefixes = [""];
  for (const { kind, phrases } of compilePattern(entry)) {
    const choices = kind === "optional" ? [...phrases, ""] : [...phrases];
    prefixes = prefixes.flatMap((prefix) =>
      choices.map((choice) => `${prefix} ${choice}`.trim()),
    );
  }
  return prefixes;
}
