import { ChatRequest } from "@stillmere/shared/schemas";
import fc from "fast-check";
import {
  createRequestHistory,
  isMessageTooLong,
} from "../../../domain/companion/history";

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
