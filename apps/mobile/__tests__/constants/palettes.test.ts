import { PALETTES } from "../../constants/palettes";

const MINIMUM_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND = [
  ...["text", "textMuted", "primary", "accent", "danger"].flatMap((role) => [
    [role, "background"],
    [role, "surface"],
    [role, "primarySoft"],
  ]),
  ["onPrimary", "primary"],
  ["onPrimary", "danger"],
  ["accent", "accentSoft"],
  ["danger", "dangerSoft"],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_, schemes) => {
  it.each(Object.entries(schemes))(
    "meets WCAG AA text contrast in its %s scheme",
    (_, colors) => {
      const failingPairs = TEXT_ON_BACKGROUND.filter(
        ([text, background]) =>
          getContrast(colors[text], colors[background]) < MINIMUM_CONTRAST,
      );

      expect(failingPairs).toEqual([]);
    },
  );
});
