import ruleSet from "@stillmere/shared/crisisRules.json";

export const SENTENCE_END = ".";

const IGNORED_CHARACTERS = /['`*\u00ad\u00b4\u02bc\u2018\u2019\u200b]/g;
const PARAGRAPH_BREAK = /\n\s*\n/g;
// A run of punctuation is one token. An ellipsis is none: it does not end a sentence.
const TOKEN = /[a-z0-9]+|[,;!?](?![,;!?])|(?<!\.)\.(?!\.)/g;
const IGNORED_WORDS = new Set(ruleSet.ignored_words.flatMap((line) => line.split("/")));
const SPELLINGS = new Map(
  Object.entries(ruleSet.spellings).flatMap(([spelling, variants]) =>
    variants.split("/").map((variant) => [variant, spelling] as const),
  ),
);

/** Returns the canonical tokens of `text`, enclosed in `SENTENCE_END` tokens. */
export function tokenizeText(text: string): string[] {
  const foldedText = text.replace(IGNORED_CHARACTERS, "").normalize("NFKC").toLowerCase();
  const spellings = (foldedText.replace(PARAGRAPH_BREAK, " . ").match(TOKEN) ?? [])
    .filter((token) => !IGNORED_WORDS.has(token))
    .map((token) => SPELLINGS.get(token) ?? token);
  return [SENTENCE_END, ...spellings, SENTENCE_END].join(" ").split(" ");
}
