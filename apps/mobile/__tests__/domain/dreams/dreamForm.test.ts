import { InterpretDreamRequest } from "@stillmere/shared/schemas";
import fc from "fast-check";
import {
  createDreamFormSchema,
  createEmptyDream,
  toFormValues,
} from "../../../domain/dreams/dreamForm";
import { deriveTitle } from "../../../domain/dreams/dreamTitle";

const TODAY = "2027-01-08";

function parseForm(fields) {
  const values = {
    ...toFormValues(createEmptyDream(TODAY)),
    description: "a".repeat(20),
  };
  return createDreamFormSchema(TODAY).safeParse({ ...values, ...fields });
}

describe("createDreamFormSchema", () => {
  it.each([
    ["At least 20 characters", { description: `A red door${" ".repeat(20)}` }],
    ["At least 20 characters", { description: "🌙".repeat(19) }],
    ["At most 5,000 characters", { description: "a".repeat(5001) }],
    ["At most 80 characters", { title: "a".repeat(81) }],
    ["At most 1,000 characters", { lifeContext: "a".repeat(1001) }],
    ["At most 10 tags", { tags: "1,2,3,4,5,6,7,8,9,10,11" }],
    ["At most 30 characters in a tag", { tags: "a".repeat(31) }],
    ["Choose today or an earlier day", { dreamDate: "2027-01-09" }],
  ])("rejects input %# with: %s", (expectedMessage, fields) => {
    expect(parseForm(fields).error.issues[0].message).toContain(expectedMessage);
  });

  it("produces only content that the API accepts", () => {
    const text = (minLength) => fc.string({ unit: "grapheme", minLength });

    fc.assert(
      fc.property(
        fc.record({ description: text(18), title: text(0), tags: text(0) }),
        (fields) => {
          const { data } = parseForm(fields);
          fc.pre(data !== undefined);

          expect(InterpretDreamRequest.safeParse(data).success).toBe(true);
        },
      ),
    );
  });
});

describe("deriveTitle", () => {
  it.each([
    ["I was in my old flat, and it rained", "I was in my old flat"],
    ["A red door. It would not open.", "A red door"],
    ["Mrs. Hill was\non the train again", "Mrs. Hill was on the train"],
    ["I was at school, and the bell rang", "I was at school"],
    [
      "Something enormous followed grandmother through corridors",
      "Something enormous followed grandmother",
    ],
    [
      "Extraordinary underwater creatures surrounded me",
      "Extraordinary underwater creatures",
    ],
    ["海".repeat(100), "海".repeat(40)],
    [".".repeat(20), "Untitled dream"],
  ])("titles description %#", (description, expectedTitle) => {
    expect(deriveTitle(description)).toBe(expectedTitle);
  });
});
