import fc from "fast-check";
import { formatTags, parseTags, suggestTags } from "../../../domain/dreams/tags";

describe("parseTags", () => {
  it.each([
    [" house ,, old   flat, ", ["house", "old flat"]],
    ["#sea #night", ["sea", "night"]],
    ["海、夜", ["海", "夜"]],
    ["door, Door", ["door"]],
    ["glass, glasses", ["glass", "glasses"]],
  ])("parses %j", (tagText, expectedTags) => {
    expect(parseTags(tagText)).toEqual(expectedTags);
  });

  it("reads back the tags that formatTags wrote", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."ab #,;\n") }), (tagText) => {
        const tags = parseTags(tagText);

        expect(parseTags(formatTags(tags))).toEqual(tags);
      }),
    );
  });
});

describe("suggestTags", () => {
  it.each([
    ["", ["water", "Café", "work"]],
    ["W", ["water", "work"]],
    ["water, ", ["Café", "work"]],
    ["water, ca", ["Café"]],
  ])("suggests the unused completions of %j", (tagText, expectedTags) => {
    const suggestions = suggestTags(tagText, ["water", "Café", "Water", "work"]);

    expect(suggestions.map(({ tag }) => tag)).toEqual(expectedTags);
  });
});
