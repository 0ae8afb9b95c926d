import {
  DEFAULT_PREFERENCES,
  preferencesFormSchema,
} from "../../../domain/profile/profile";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function parseForm(values) {
  return preferencesFormSchema.safeParse({
    ...DEFAULT_PREFERENCES,
    displayName: "",
    ...values,
  });
}

it("refuses exactly the equal pairs among all pairs of hours", () => {
  const pairs = HOURS.flatMap((wakeHour) =>
    HOURS.map((sleepHour) => ({ wakeHour, sleepHour })),
  );

  const refusedPairs = pairs.filter((pair) => !parseForm(pair).success);

  expect(refusedPairs).toEqual(
    HOURS.map((hour) => ({ wakeHour: hour, sleepHour: hour })),
  );
});

it.each([
  ["  Ana   Sofía ", "Ana Sofía"],
  ["   ", null],
  ["🌙".repeat(40), "🌙".repeat(40)],
])("normalizes the name %j", (displayName, expected) => {
  expect(parseForm({ displayName }).data.displayName).toBe(expected);
});
