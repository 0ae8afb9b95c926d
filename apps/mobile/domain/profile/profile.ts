import { Intention } from "@stillmere/shared/schemas";
import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const DISPLAY_NAME_MAX_LENGTH = 40;

const hourSchema = z.int().min(0).max(23);

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().max(DISPLAY_NAME_MAX_LENGTH).nullable(),
    intentions: z.array(Intention),
    wakeHour: hourSchema,
    sleepHour: hourSchema,
    disclaimerAcceptedAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((profile) => profile.wakeHour !== profile.sleepHour, { path: ["sleepHour"] });

export type Profile = z.infer<typeof profileSchema>;

export type ProfilePreferences = Pick<
  Profile,
  "displayName" | "intentions" | "wakeHour" | "sleepHour"
>;

export const INTENTION_LABELS: Record<Intention, string> = {
  calm: "Calm",
  sleep: "Sleep",
  focus: "Focus",
  self_understanding: "Self-understanding",
};

export function summarizeIntentions(intentions: Intention[]): string {
  return intentions.map((intention) => INTENTION_LABELS[intention]).join(", ");
}
