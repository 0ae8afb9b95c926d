import fc from "fast-check";
import { createExcerpt, splitAtMatches } from "../../../domain/search/excerpt";
import { parseSearchQuery } from "../../../domain/search/searchQuery";

function formatExcerpt(text, query) {
  const phrases = parseSearchQuery(query);
  return splitAtMatches(createExcerpt(text, phrases), phrases)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

it.each([
  [
    "each word that starts with the query",
    "Water, waterfall, saltwater",
    "water",
    "[Water], [waterfall], saltwater",
  ],
  ["an accented word", "At the Café", "cafe", "At the [Café]"],
  [
    "a hyphenated phrase as one match",
    "my self-care, my self",
    "self-care",
    "my [self-care], my self",
  ],
  ["overlapping matches once", "a doorway", "door doorway", "a [doorway]"],
])("marks %s", (_, text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

it("starts at a whole word shortly before a late match", () => {
  const text = `${"staircase ".repeat(50)}door`;

  expect(formatExcerpt(text, "door")).toBe(`…${"staircase ".repeat(4)}[door]`);
});

it("always returns a substring of the text", () => {
  const text = fc.array(fc.stringMatching(/^[abé😀.-]{1,6}$/u), { maxLength: 40 });

  fc.assert(
    fc.property(text, fc.stringMatching(/^[abe -]{1,5}$/), (words, query) => {
      const excerpt = formatExcerpt(words.join(" "), query).replace(/[[\]…]/g, "");
      return words.join(" ").includes(excerpt);
    }),
  );
});

it("ends after 200 characters", () => {
  expect(formatExcerpt(`door ${"a".repeat(5000)}`, "door")).toBe(
    `[door] ${"a".repeat(195)}`,
  );
});

it.each([
  ["water", "The [water] rose."],
  ["water rose", "The [water] [rose]."],
  ["rain home", "It [rained]. … #water #[home]"],
  ["zeppelin", "It rained. The water rose. #water #home"],
])("selects the lines to show for the query %j", (query, expected) => {
  expect(formatExcerpt("It rained.\nThe water rose.\n#water #home", query)).toBe(
    expected,
  );
});
