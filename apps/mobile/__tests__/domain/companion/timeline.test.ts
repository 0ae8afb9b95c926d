import { addMinutes } from "date-fns/addMinutes";
import {
  formatLastMessageTime,
  formatSeparatorTime,
  isAiReminderDue,
  isTimeSeparatorDue,
} from "../../../domain/companion/timeline";

const NOW = new Date(2027, 0, 20, 21, 12);
const LOCALE = { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true };

const getTimestampAfter = (minutes) => addMinutes(NOW, minutes).toISOString();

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
