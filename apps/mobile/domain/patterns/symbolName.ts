import { collapseWhitespace, foldText } from "../text";

const SURROUNDING_PUNCTUATION = /^[\s*"“]+|[\s*"”.,:;]+$/g;
const LEADING_DETERMINER = /^(?:an?|the|my|your) /i;

const IRREGULAR_PLURALS = new Map(
  Object.entries({
    children: "child",
    feet: "foot",
    geese: "goose",
    knives: "knife",
    leaves: "leaf",
    men: "man",
    mice: "mouse",
    people: "person",
    shelves: "shelf",
    teeth: "tooth",
    thieves: "thief",
    wolves: "wolf",
    women: "woman",
  }),
);

/**
 * Returns a stem that a noun shares with its plural. The singular is shortened too, because
 * spelling does not separate "bus-es" from "house-s", or "bab-ies" from "movie-s".
 */
function stemNoun(word: string): string {
  return (IRREGULAR_PLURALS.get(word) ?? word)
    .replace(/([^s])s$/, "$1")
    .replace(/(s|x|z|ch|sh|o)e$/, "$1")
    .replace(/([^s])s$/, "$1")
    .replace(/ie$/, "y");
}

function capitalizeText(text: string): string {
  return text.replace(/^./u, (letter) => letter.toUpperCase());
}

/** Formats a model's name for a symbol as the start of a sentence: "The sea". */
export function formatSymbolName(name: string): string {
  const bareName = name.replace(SURROUNDING_PUNCTUATION, "") || name;
  return capitalizeText(collapseWhitespace(bareName));
}

/** Formats a symbol or a tag without its determiner: "Sea". */
export function formatSymbolLabel(name: string): string {
  return capitalizeText(formatSymbolName(name).replace(LEADING_DETERMINER, ""));
}

/** Names share a key if they differ only in case, accents, punctuation, determiner or number. */
export function getSymbolKey(name: string): string {
  return foldText(formatSymbolLabel(name))
    .replace(/^being |['’]/g, "")
    .split(/[ -]+/)
    .map(stemNoun)
    .join(" ");
}
