import {
  formatHour,
  getSuggestedCategory,
  getTimeOfDay,
} from "../../../domain/profile/dailyRhythm";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

// All 552 valid rhythms. `categories` starts at the wake hour.
const DAYS = HOURS.flatMap((wakeHour) =>
  HOURS.slice(1).map((awakeHourCount) => {
    const rhythm = { wakeHour, sleepHour: (wakeHour + awakeHourCount) % 24 };
    const hours = HOURS.map((offset) => (wakeHour + offset) % 24);
    return {
      rhythm,
      categories: hours.map((hour) => getSuggestedCategory(hour, rhythm)),
      morningEndIndex: wakeHour < 11 ? hours.indexOf(11) : 3,
      eveningIndex: hours.indexOf(17),
      sleepIndex: awakeHourCount - 1,
    };
  }),
);

function hasFixedUnwind(day) {
  return day.morningEndIndex <= day.eveningIndex && day.eveningIndex < day.sleepIndex;
}

/** Returns the rhythms in which `category` does not cover exactly the expected index range. */
function findViolations(days, category, getExpectedRange) {
  return days
    .filter((day) => {
      const [start, end] = getExpectedRange(day);
      return day.categories.some(
        (actual, index) => (actual === category) !== (index >= start && index < end),
      );
    })
    .map((day) => day.rhythm);
}

describe("getSuggestedCategory, for every rhythm and hour", () => {
  it("suggests sleep from 1 hour before the sleep hour until the wake hour", () => {
    const violations = findViolations(DAYS, "sleep", (day) => [day.sleepIndex, 24]);

    expect(violations).toEqual([]);
  });

  it("suggests morning until 11:00, or for 3 hours after a later wake hour", () => {
    const violations = findViolations(DAYS, "morning", (day) => [
      0,
      Math.min(day.morningEndIndex, day.sleepIndex),
    ]);

    expect(violations).toEqual([]);
  });

  it("suggests unwind from 17:00 when that falls between morning and sleep", () => {
    const days = DAYS.filter(hasFixedUnwind);

    const violations = findViolations(days, "unwind", (day) => [
      day.eveningIndex,
      day.sleepIndex,
    ]);

    expect(violations).toEqual([]);
  });

  it("otherwise suggests unwind for the last 3 hours before sleep that are not morning", () => {
    const days = DAYS.filter((day) => !hasFixedUnwind(day));

    const violations = findViolations(days, "unwind", (day) => [
      Math.max(day.morningEndIndex, day.sleepIndex - 3),
      day.sleepIndex,
    ]);

    expect(violations).toEqual([]);
  });
});

it.each([
  [7, 23, "sssssssmmmmffffffuuuuuss"],
  [12, 3, "uussssssssssmmmffuuuuuuu"],
  [20, 10, "ffffffuuusssssssssssmmmf"],
])(
  "maps the hours 0 to 23 of wakeHour %i and sleepHour %i to the initials %s",
  (wakeHour, sleepHour, expected) => {
    const initials = HOURS.map(
      (hour) => getSuggestedCategory(hour, { wakeHour, sleepHour })[0],
    );

    expect(initials.join("")).toBe(expected);
  },
);

it.each([
  [4, "night"],
  [5, "morning"],
  [11, "morning"],
  [12, "afternoon"],
  [16, "afternoon"],
  [17, "evening"],
  [21, "evening"],
  [22, "night"],
])("classifies hour %i as %s", (hour, expected) => {
  expect(getTimeOfDay(hour)).toBe(expected);
});

it.each([
  ["en-GB", true, /^23:00$/],
  ["en-US", false, /^11:00\sPM$/],
  ["en-US", true, /^23:00$/],
  ["fi-FI", true, /^23\.00$/],
])(
  "formats an hour for %s with uses24HourClock %s",
  (languageTag, uses24HourClock, expected) => {
    expect(formatHour(23, { languageTag, regionCode: null, uses24HourClock })).toMatch(
      expected,
    );
  },
);
