import {
  signUpRequestPasswordMax,
  signUpRequestPasswordMin,
} from "@stillmere/shared/schemas";
import * as z from "zod";

export const PASSWORD_REQUIREMENT = `At least ${signUpRequestPasswordMin} characters`;

// Zod's default pattern refuses addresses that the server accepts, such as non-ASCII ones.
const EMAIL_PATTERN = /^[^\s@,<>]+@[^\s@,<>.]+(\.[^\s@,<>.]+)+$/;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address")
  .regex(EMAIL_PATTERN, "Enter an address like you@example.com");

const passwordSchema = z
  .string()
  .max(signUpRequestPasswordMax, `At most ${signUpRequestPasswordMax} characters`);

export const existingLoginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, "Enter your password"),
});

export const newLoginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(signUpRequestPasswordMin, PASSWORD_REQUIREMENT),
});

export type Login = z.infer<typeof existingLoginSchema>;
