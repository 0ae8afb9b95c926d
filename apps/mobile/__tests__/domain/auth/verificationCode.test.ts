import fc from "fast-check";
import { parseCodeInput } from "../../../domain/auth/verificationCode";

const codeArbitrary = fc.stringMatching(/^\d{6}$/);
const partialCodeArbitrary = fc.stringMatching(/^\d{0,6}$/);

it.each([
  " 482917\n",
  "482 917",
  "482-917",
  "4 8 2 9 1 7",
  "Your 6-digit code is 482917. It works for 10 minutes.",
  "2027-01-08 09:41 Your Stillmere code is 482917",
])("finds the code in the pasted text %j", (text) => {
  expect(parseCodeInput(text, "")).toBe("482917");
});

it("accumulates any code that is typed one digit at a time", () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      const typedCode = [...code].reduce(
        (current, digit) => parseCodeInput(current + digit, current),
        "",
      );

      expect(typedCode).toBe(code);
    }),
  );
});

it("replaces any earlier digits with a pasted code", () => {
  fc.assert(
    fc.property(partialCodeArbitrary, codeArbitrary, (current, code) => {
      expect(parseCodeInput(current + code, current)).toBe(code);
    }),
  );
});

it("returns at most six digits for any text", () => {
  fc.assert(
    fc.property(fc.string(), partialCodeArbitrary, (text, current) => {
      expect(parseCodeInput(current + text, current)).toMatch(/^\d{0,6}$/);
    }),
  );
});

it("starts a new code when a digit is typed after a complete one", () => {
  expect(parseCodeInput("0000004", "000000")).toBe("4");
});

it("removes one digit on backspace", () => {
  expect(parseCodeInput("48291", "482917")).toBe("48291");
});
