import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";
import {
  createConversationTitle,
  getNextMessageTimestamp,
} from "../../../domain/companion/conversation";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";
const NOW = new Date(2027, 0, 20, 21, 12);

describe("createConversationTitle", () => {
  it("takes the first 40 characters on one line", () => {
    expect(createConversationTitle(` One\n\ntwo ${"x".repeat(50)}`)).toBe(
      `One two ${"x".repeat(32)}`,
    );
  });

  it("never splits an emoji", () => {
    const emojis = fc.constantFrom(FAMILY_EMOJI, "🇬🇧", "👍🏽", "❤️");
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 40 }), emojis, (prefixLength, emoji) => {
        const prefix = "x".repeat(prefixLength);

        expect([prefix, prefix + emoji]).toContain(
          createConversationTitle(prefix + emoji),
        );
      }),
    );
  });
});

it("orders a message after the previous one for any clock offset", () => {
  fc.assert(
    fc.property(fc.integer({ min: -10_000, max: 10_000 }), (offsetMinutes) => {
      const previous = addMinutes(NOW, offsetMinutes).toISOString();

      expect(Date.parse(getNextMessageTimestamp(NOW, previous))).toBeGreaterThan(
        Date.parse(previous),
      );
    }),
  );
});
