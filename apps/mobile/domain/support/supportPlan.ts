import * as z from "zod";
import { collapseWhitespace } from "../text";
import { timestampSchema } from "../timestamp";
import { isPhoneNumber } from "./phoneNumber";

export const PLAN_ENTRY_MAX_LENGTH = 200;

export const planEntryKindSchema = z.enum(["warning_sign", "coping_strategy", "contact"]);

export const supportPlanEntrySchema = z.object({
  id: z.uuid(),
  kind: planEntryKindSchema,
  text: z.string(),
  phoneNumber: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const planEntryFormSchema = z.object({
  text: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, "Write something first")
    .max(PLAN_ENTRY_MAX_LENGTH, `At most ${PLAN_ENTRY_MAX_LENGTH} characters`),
  phoneNumber: z
    .string()
    .overwrite(collapseWhitespace)
    .refine(
      (text) => text === "" || isPhoneNumber(text),
      "Enter one phone number, in digits",
    ),
});

export type PlanEntryKind = z.infer<typeof planEntryKindSchema>;
export type SupportPlanEntry = z.infer<typeof supportPlanEntrySchema>;
export type PlanEntryFormValues = z.infer<typeof planEntryFormSchema>;
