import { ChatRequest, Intention, TimeOfDay } from "@stillmere/shared/schemas";
import { addMinutes } from "date-fns/addMinutes";
import * as fc from "fast-check";
import {
  createConversationTitle,
  getNextMessageTimestamp,
} from "../../domain/companion/conversation";
import { createRequestHistory, isMessageTooLong } from "../../domain/companion/history";
import { convertToPlainText, escapeMarkdown } from "../../domain/companion/markdown";
import { getStarterPrompts } from "../../domain/companion/starterPrompts";
import {
  formatLastMessageTime,
  formatSeparatorTime,
  isAiReminderDue,
  isTimeSeparatorDue,
} from "../../domain/companion/timeline";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";
const NOW = new Date(2027, 0, 20, 21, 12);
const LOCALE = { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true };

const getTimestampAfter = (minutes) => addMinutes(NOW, minutes).toISOString();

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
      const previous = getTimestampAfter(offsetMinutes);

      expect(Date.parse(getNextMessageTimestamp(NOW, previous))).toBeGreaterThan(
        Date.parse(previous),
      );
    }),
  );
});

describe("request history", () => {
  it("satisfies the API's schema for any number and length of messages", () => {
    const message = fc.record({
      role: fc.constantFrom("user", "assistant"),
      text: fc.constantFrom("", " ", "Hello", "😀".repeat(2001), "x".repeat(8001)),
      mood: fc.constant(null),
    });
    fc.assert(
      fc.property(fc.array(message, { maxLength: 25, size: "max" }), (messages) => {
        const history = createRequestHistory([
          ...messages,
          { role: "user", text: "Hello", mood: 3 },
        ]);

        expect(ChatRequest.shape.messages.safeParse(history).error).toBeUndefined();
      }),
      { numRuns: 15 },
    );
  });

  it.each([
    [2000, false],
    [2001, true],
  ])("treats %i emojis as too long: %s", (count, expected) => {
    expect(isMessageTooLong("😀".repeat(count))).toBe(expected);
  });
});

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

it("offers three distinct starter prompts for any intentions and time of day", () => {
  fc.assert(
    fc.property(
      fc.subarray(Intention.options),
      fc.constantFrom(...TimeOfDay.options),
      (intentions, timeOfDay) => {
        expect(new Set(getStarterPrompts(intentions, timeOfDay)).size).toBe(3);
      },
    ),
  );
});

describe("timeline", () => {
  it.each([
    [0, 59, false],
    [0, 60, true],
    [165, 170, true],
  ])(
    "separates messages at minutes %i and %i after 21:12: %s",
    (previous, current, expected) => {
      expect(
        isTimeSeparatorDue(getTimestampAfter(current), getTimestampAfter(previous)),
      ).toBe(expected);
    },
  );

  it.each([
    [170, 179, false],
    [179, 180, true],
    [180, 359, false],
    [359, 361, true],
  ])(
    "repeats the AI reminder between minutes %i and %i: %s",
    (previous, current, expected) => {
      const timestamps = [current, previous, 0].map(getTimestampAfter);

      expect(isAiReminderDue(...timestamps)).toBe(expected);
    },
  );

  it.each([
    ["Today, 21:12", NOW],
    ["Yesterday, 23:59", new Date(2027, 0, 19, 23, 59)],
    ["28 Dec, 10:00", new Date(2026, 11, 28, 10)],
    ["28 Jan 2026, 10:00", new Date(2026, 0, 28, 10)],
  ])("formats a separator as %s", (expected, date) => {
    expect(formatSeparatorTime(date, NOW, LOCALE)).toBe(expected);
  });

  it.each([
    ["21:12", NOW],
    ["Thu", new Date(2027, 0, 14)],
    ["13 Jan", new Date(2027, 0, 13)],
  ])("formats a last message time as %s", (expected, date) => {
    expect(formatLastMessageTime(date, NOW, LOCALE)).toBe(expected);
  });
});
