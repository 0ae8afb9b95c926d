import fc from "fast-check";
import { convertToPlainText, escapeMarkdown } from "../../../domain/companion/markdown";

describe("convertToPlainText", () => {
  it.each([
    ["with the *yes*, **twice**", "with the yes, twice"],
    ["## Title\n> quoted\n- item", "Title\nquoted\n• item"],
    ["5 * 3 is ***not*** 16", "5 * 3 is not 16"],
    ["_gently_ keeps snake_case", "gently keeps snake_case"],
  ])("converts %j", (markdown, expected) => {
    expect(convertToPlainText(markdown)).toBe(expected);
  });

  it("reverses escapeMarkdown inside a line", () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(convertToPlainText(escapeMarkdown(`“${text}”`))).toBe(`“${text}”`);
      }),
    );
  });
});
