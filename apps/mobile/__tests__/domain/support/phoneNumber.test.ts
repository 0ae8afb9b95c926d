import fc from "fast-check";
import { createPhoneUrl, isPhoneNumber } from "../../../domain/support/phoneNumber";

const TYPED_NUMBERS = [
  ["(202) 555-0143", "tel:2025550143"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["(0)20 7946 0000", "tel:02079460000"],
  ["\u202a+1\u00a0202\u2011555\u20110143\u202c", "tel:+12025550143"],
  ["１１９", "tel:119"],
  ["000", "tel:000"],
];

describe("isPhoneNumber", () => {
  it.each(TYPED_NUMBERS)("accepts %j", (text) => {
    expect(isPhoneNumber(text)).toBe(true);
  });

  it.each(["mobile", "555 0143 ext. 2", "*#06#", "12+34", "07700 900123 / 07700 900124"])(
    "refuses %j",
    (text) => {
      expect(isPhoneNumber(text)).toBe(false);
    },
  );
});

describe("createPhoneUrl", () => {
  it.each(TYPED_NUMBERS)("converts %j to %s", (text, expectedUrl) => {
    expect(createPhoneUrl("tel", text)).toBe(expectedUrl);
  });

  it("puts only digits and plus signs in the URL", () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(createPhoneUrl("tel", text)).toMatch(/^tel:[\d+]*$/);
      }),
    );
  });
});
