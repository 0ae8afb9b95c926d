import fc from "fast-check";
import { createExcerpt } from "../../../domain/search/excerpt";
import { parseSearchQuery } from "../../../domain/search/searchQuery";

function formatExcerpt(text, query) {
  return createExcerpt(text, parseSearchQuery(query))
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

it("separates lines that are not sentences", () => {
  expect(formatExcerpt("It rained.\nwater\nhome", "water")).toBe(
    "It rained. [water] · home",
  );
});
