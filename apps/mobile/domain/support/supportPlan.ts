import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const supportPlanEntrySchema = z.object({
  id: z.uuid(),
  kind: z.enum(["warning_sign", "coping_strategy", "contact"]),
  text: z.string(),
  phoneNumber: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SupportPlanEntry = z.infer<typeof supportPlanEntrySchema>;
