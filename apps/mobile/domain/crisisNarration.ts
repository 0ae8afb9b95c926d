import ruleSet from "@stillmere/shared/crisisRules.json";

import { compilePattern } from "./crisisPatterns";

const CUE = compilePattern(ruleSet.narration.cue, "g");
const COUNTER_CUE = compilePattern(ruleSet.narration.counter_cue, "g");
const END = compilePattern(ruleSet.narration.end);

/** Returns the cue count minus the counter-cue count of the normalized `text`. */
export function scoreNarration(text: string): number {
  return (text.match(CUE) ?? []).length - (text.match(COUNTER_CUE) ?? []).length;
}

/**
 * Replaces the narration in the normalized `text` with a period. The narration starts at
 * index 0 if `isDreamReport`, and otherwise at the first cue.
 */
export function removeNarration(text: string, isDreamReport: boolean): string {
  const startIndex = isDreamReport ? 0 : Math.max(0, text.search(CUE));
  const narrationLength = text.slice(startIndex).search(END);
  const wakingText = narrationLength < 0 ? " " : text.slice(startIndex + narrationLength);
  return `${text.slice(0, startIndex)} .${wakingText}`;
}
