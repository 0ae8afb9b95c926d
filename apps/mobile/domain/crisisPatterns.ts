import ruleSet from "@stillmere/shared/crisisRules.json";

const IGNORED_CHARACTERS = /['`*\u00ad\u00b4\u02bc\u2018\u2019\u200b]/g;
// A run of punctuation is one token. An ellipsis is none: it does not end a sentence.
const TOKEN = /[a-z0-9]+|[,;!?](?![,;!?])|(?<!\.)\.(?!\.)/g;
const IGNORED_WORDS = new Set(ruleSet.ignored_words.flatMap((line) => line.split("|")));
const SPELLINGS = new Map(
  Object.entries(ruleSet.spellings).flatMap(([spelling, variants]) =>
    variants.split("|").map((variant) => [variant, spelling] as const),
  ),
);
const TERMS = new Map(Object.entries(ruleSet.terms));

/** Returns the canonical tokens of `text`, space-delimited and enclosed in periods. */
export function normalizeCrisisText(text: string): string {
  const foldedText = text.replace(IGNORED_CHARACTERS, "").normalize("NFKC").toLowerCase();
  const tokens = (foldedText.match(TOKEN) ?? [])
    .filter((token) => !IGNORED_WORDS.has(token))
    .map((token) => SPELLINGS.get(token) ?? token);
  return ` . ${tokens.join(" ")} . `;
}

function expandTerms(pattern: string): string {
  return pattern.replace(/\{([a-z_]+)\}/g, (_reference, name: string) => {
    const alternatives = TERMS.get(name);
    if (!alternatives) throw new Error(`crisisRules.json does not define term "${name}"`);
    return `(${expandTerms(alternatives.join("|"))})`;
  });
}

/** Compiles `pattern` to match whole tokens of normalized text, without captures. */
export function compilePattern(pattern: string, flags?: "g"): RegExp {
  return new RegExp(` (${expandTerms(pattern)})(?= )`.replace(/\((?!\?)/g, "(?:"), flags);
}

export function parseKeywords(keywords: string): string[] {
  return expandTerms(keywords).match(/\w+/g) ?? [];
}
