import fc from "fast-check";
import { countCharacters, truncateText } from "../../domain/text";

const segmenter = new Intl.Segmenter();

it("counts an emoji outside the Basic Multilingual Plane as one character", () => {
  expect(countCharacters("a😀")).toBe(2);
});

it("truncates to the longest whole-grapheme prefix within the limit", () => {
  const text = fc.string({
    unit: fc.constantFrom("a", " ", "e\u0301", "😀", "👨‍👩‍👧", "🇬🇧"),
  });

  fc.assert(
    fc.property(text, fc.nat(20), (value, limit) => {
      const boundaries = [
        ...Array.from(segmenter.segment(value), ({ index }) => index),
        value.length,
      ];
      const prefixes = boundaries.map((index) => value.slice(0, index));

      expect(truncateText(value, limit)).toBe(
        prefixes.findLast((prefix) => countCharacters(prefix) <= limit),
      );
    }),
  );
});
