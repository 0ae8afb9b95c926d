import type { Intention, TimeOfDay } from "@stillmere/shared/api";

const PROMPT_COUNT = 3;

const TIME_PROMPTS: Record<TimeOfDay, string[]> = {
  morning: [
    "I woke with a lot on my mind",
    "I'm not sure how I feel about today",
    "There's something I'm looking forward to",
  ],
  afternoon: [
    "Something from this morning is still with me",
    "I need a moment to hear myself think",
    "A small thing went well today",
  ],
  evening: [
    "I'd like to look back on my day",
    "A conversation today stayed with me",
    "I felt grateful for something today",
  ],
  night: [
    "It's late and I'm still thinking",
    "There's something I didn't say today",
    "Things feel bigger at night",
  ],
};

const INTENTION_PROMPTS: Record<Intention, Record<TimeOfDay, string>> = {
  calm: {
    morning: "I'd like to start today more gently",
    afternoon: "Today is moving too fast for me",
    evening: "I'm finding it hard to unwind",
    night: "A worry keeps coming back",
  },
  sleep: {
    morning: "I don't feel rested this morning",
    afternoon: "Tiredness is colouring my day",
    evening: "I'd like to set today down before bed",
    night: "I can't get to sleep",
  },
  focus: {
    morning: "I want to work out what matters today",
    afternoon: "I keep putting something off",
    evening: "My attention was everywhere today",
    night: "Tomorrow's list keeps running in my head",
  },
  self_understanding: {
    morning: "I woke in a mood I can't quite name",
    afternoon: "I reacted in a way that surprised me",
    evening: "I've noticed a pattern in myself",
    night: "I've been wondering what I really want",
  },
};

/** Returns three prompts: one for each of the first two intentions, and the rest for the hour. */
export function getStarterPrompts(
  intentions: Intention[],
  timeOfDay: TimeOfDay,
): string[] {
  const intentionPrompts = intentions
    .slice(0, PROMPT_COUNT - 1)
    .map((intention) => INTENTION_PROMPTS[intention][timeOfDay]);
  return [...intentionPrompts, ...TIME_PROMPTS[timeOfDay]].slice(0, PROMPT_COUNT);
}
