import { Intention, MeditationCategory, WakeEmotion } from "@stillmere/shared/schemas";
import fc from "fast-check";
import { listPlayable } from "../../../domain/meditate/meditation";
import { chooseSuggestion } from "../../../domain/meditate/suggestion";
import { createMeditation } from "../../support/server/mediaRoutes";

const IDS = ["a", "b", "c", "d", "e", "f", "g", "h"];
const BASE_CONTEXT = {
  category: "morning",
  intentions: [],
  mood: null,
  wakeEmotion: null,
  playedIds: [],
};

const categoryArbitrary = fc.constantFrom(...MeditationCategory.options);
const catalogueArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom(...IDS),
      category: categoryArbitrary,
      premium: fc.boolean(),
      forLowMood: fc.boolean(),
      intentions: fc.subarray(Intention.options),
      wakeEmotions: fc.subarray(WakeEmotion.options),
    })
    .map((fields) => createMeditation(fields.id, fields.category, fields)),
  { selector: ({ id }) => id },
);
const contextArbitrary = fc.record({
  category: categoryArbitrary,
  intentions: fc.subarray(Intention.options),
  mood: fc.constantFrom(null, 1, 2, 3, 4, 5),
  wakeEmotion: fc.constantFrom(null, ...WakeEmotion.options),
  playedIds: fc.shuffledSubarray(IDS),
});

function createCandidate(title, overrides = {}) {
  return createMeditation(title, "morning", {
    intentions: [],
    forLowMood: false,
    ...overrides,
  });
}

describe("chooseSuggestion", () => {
  it("never suggests a locked meditation", () => {
    fc.assert(
      fc.property(catalogueArbitrary, contextArbitrary, (catalogue, context) => {
        const conditions = { isSubscriber: false, isOnline: true, files: [] };

        const suggestion = chooseSuggestion(listPlayable(catalogue, conditions), context);

        expect(suggestion?.meditation.premium).not.toBe(true);
      }),
    );
  });

  it("suggests only downloads while offline", () => {
    fc.assert(
      fc.property(
        catalogueArbitrary,
        contextArbitrary,
        fc.subarray(IDS),
        (catalogue, context, downloadedIds) => {
          const files = downloadedIds.map((meditationId) => ({
            meditationId,
            role: "audio",
            version: 1,
          }));
          const conditions = { isSubscriber: true, isOnline: false, files };

          const suggestion = chooseSuggestion(
            listPlayable(catalogue, conditions),
            context,
          );

          expect([...downloadedIds, undefined]).toContain(suggestion?.meditation.id);
        },
      ),
    );
  });

  it("stays within the category whenever it has a meditation", () => {
    fc.assert(
      fc.property(catalogueArbitrary, contextArbitrary, (catalogue, context) => {
        fc.pre(catalogue.some(({ category }) => category === context.category));

        expect(chooseSuggestion(catalogue, context).meditation.category).toBe(
          context.category,
        );
      }),
    );
  });

  it("puts a low mood before every other signal", () => {
    fc.assert(
      fc.property(catalogueArbitrary, contextArbitrary, (catalogue, context) => {
        const lowMoodMeditation = createCandidate("a", {
          category: context.category,
          forLowMood: true,
        });

        const suggestion = chooseSuggestion([...catalogue, lowMoodMeditation], {
          ...context,
          mood: 1,
        });

        expect(suggestion.meditation.forLowMood).toBe(true);
      }),
    );
  });

  it("prefers an unplayed meditation to the latest play", () => {
    fc.assert(
      fc.property(catalogueArbitrary, contextArbitrary, (catalogue, context) => {
        const unplayed = createCandidate("Unplayed", { category: context.category });

        const suggestion = chooseSuggestion([...catalogue, unplayed], {
          ...context,
          mood: null,
        });

        expect(suggestion.meditation.id).not.toBe(context.playedIds[0]);
      }),
    );
  });

  it.each([
    ["Because you chose focus", { intentions: ["focus"] }, { intentions: ["focus"] }],
    ["Because you woke afraid", { wakeEmotions: ["fear"] }, { wakeEmotion: "fear" }],
    ["Because you've felt low", { forLowMood: true }, { mood: 2 }],
  ])('chooses the match and says "%s"', (reason, fields, signals) => {
    const meditation = createCandidate("Match", fields);

    const suggestion = chooseSuggestion([createCandidate("Other"), meditation], {
      ...BASE_CONTEXT,
      ...signals,
    });

    expect(suggestion).toEqual({ meditation, reason });
  });

  it("gives the hour as the reason when no signal matches", () => {
    const suggestion = chooseSuggestion([createCandidate("Other")], BASE_CONTEXT);

    expect(suggestion.reason).toBe("Suits this time of day");
  });
});
