import fc from "fast-check";
import { newLoginSchema } from "../../../domain/auth/login";

const LOGIN = { email: "member@example.com", password: "a long password" };

it("ignores the case and surrounding spaces of any email address", () => {
  fc.assert(
    fc.property(fc.emailAddress(), (email) => {
      const login = newLoginSchema.parse({
        ...LOGIN,
        email: ` ${email.toUpperCase()}\n`,
      });

      expect(login.email).toBe(email);
    }),
  );
});

it("accepts a non-ASCII email address", () => {
  expect(newLoginSchema.safeParse({ ...LOGIN, email: "zoë@example.com" }).success).toBe(
    true,
  );
});

it.each([
  "member",
  "member@example",
  "a b@example.com",
  "a@example,com",
  "a@example..com",
])("refuses the email address %j", (email) => {
  expect(newLoginSchema.safeParse({ ...LOGIN, email }).success).toBe(false);
});

it("keeps the spaces of a password", () => {
  expect(newLoginSchema.parse({ ...LOGIN, password: " spaces count " }).password).toBe(
    " spaces count ",
  );
});

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])("treats a password of %i code points as valid: %s", (length, expected) => {
  expect(
    newLoginSchema.safeParse({ ...LOGIN, password: "🌙".repeat(length) }).success,
  ).toBe(expected);
});
