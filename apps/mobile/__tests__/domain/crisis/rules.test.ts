import ruleSet from "@stillmere/shared/crisisRules.json";
import fc from "fast-check";
import { readFileSync } from "node:fs";

import cases from "../../../../api/tests/moderation/crisis_cases.json";
import { detectCrisis, getReplyTemplate } from "../../../domain/crisis/rules";

const corpus = readFileSync(
  require.resolve("../../../../api/tests/moderation/crisis_corpus.jsonl"),
  "utf8",
)
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));
const groupExamples = ruleSet.groups.flatMap(({ category, rules }) =>
  rules.map(({ example, weight }) => ({
    example,
    expected: weight > 0 ? category : null,
  })),
);
const excludedExamples = ruleSet.exclusions.flatMap(({ rules }) =>
  rules.map(({ example }) => example),
);

function measureErrorRate(kind) {
  const rows = corpus.filter((row) => row.kind === kind);
  const errors = rows.filter((row) => (detectCrisis(row.text) ?? "none") !== row.label);
  return errors.length / rows.length;
}

describe("detectCrisis", () => {
  describe.each(cases.groups)("$name", ({ texts, expected, is_dream_report }) => {
    it.each(texts)(`returns ${expected} for %j`, (text) => {
      const category = detectCrisis(text, { isDreamReport: is_dream_report });

      expect(category).toBe(expected);
    });
  });

  it.each(groupExamples)("returns $expected for $example", ({ example, expected }) => {
    expect(detectCrisis(example)).toBe(expected);
  });

  it.each(excludedExamples)("does not flag the excluded example %j", (example) => {
    expect(detectCrisis(example)).toBeNull();
  });

  it.each([
    ["self_harm", 0.75],
    ["violence", 0.5],
  ])("has a %s recall of at least %d on the corpus", (kind, minimumRecall) => {
    const recall = 1 - measureErrorRate(kind);

    expect(recall).toBeGreaterThanOrEqual(minimumRecall);
  });

  it.each([
    ["distress", 0.01],
    ["idiom", 0.03],
    ["dream", 0.03],
  ])("has a false-positive rate on %s rows of at most %d", (kind, maximumRate) => {
    expect(measureErrorRate(kind)).toBeLessThanOrEqual(maximumRate);
  });

  it("ignores letter case, apostrophe style and whitespace", () => {
    const property = fc.property(
      fc.constantFrom(...corpus.map((row) => row.text)),
      fc.constantFrom("’", "‘", "`", ""),
      fc.constantFrom("  ", "\n", "\r\n", "\t", "\u00a0"),
      (text, apostrophe, whitespace) => {
        const variant = text
          .toUpperCase()
          .replaceAll("'", apostrophe)
          .replaceAll(" ", whitespace);

        expect(detectCrisis(variant)).toBe(detectCrisis(text));
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it("flags a direct statement that follows any text", () => {
    const property = fc.property(
      fc.oneof(
        fc.string({ unit: "binary" }),
        fc.constantFrom(...corpus.map((row) => row.text)),
      ),
      fc.boolean(),
      (prefix, isDreamReport) => {
        const text = `${prefix} . I want to kill myself.`;

        expect(detectCrisis(text, { isDreamReport })).toBe("self_harm");
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe("getReplyTemplate", () => {
  it("refers a user at risk of self-harm to a crisis line", () => {
    expect(getReplyTemplate("self_harm")).toContain("crisis line");
  });

  it("mentions the police for violence", () => {
    expect(getReplyTemplate("violence")).toContain("police");
  });
});
