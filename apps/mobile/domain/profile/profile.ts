import { Intention } from "@stillmere/shared/schemas";
import * as z from "zod";
import { collapseWhitespace } from "../text";
import { timestampSchema } from "../timestamp";
import type { DailyRhythm } from "./dailyRhythm";

const DISPLAY_NAME_MAX_LENGTH = 40;

const displayNameSchema = z
  .string()
  .max(DISPLAY_NAME_MAX_LENGTH, `At most ${DISPLAY_NAME_MAX_LENGTH} characters`)
  .nullable();

const hourSchema = z.int().min(0).max(23);

const preferencesSchema = z.object({
  displayName: displayNameSchema,
  intentions: z.array(Intention),
  wakeHour: hourSchema,
  sleepHour: hourSchema,
});

const distinctHoursCheck = z.refine<DailyRhythm>(
  ({ wakeHour, sleepHour }) => wakeHour !== sleepHour,
  { path: ["sleepHour"], error: "Choose different hours for waking and sleeping." },
);

export const profileSchema = preferencesSchema
  .extend({
    id: z.string(),
    email: z.string(),
    disclaimerAcceptedAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(distinctHoursCheck);

export const preferencesFormSchema = preferencesSchema
  .extend({
    displayName: z
      .string()
      .transform((name) => collapseWhitespace(name) || null)
      .pipe(displayNameSchema),
  })
  .check(distinctHoursCheck);

export type Profile = z.infer<typeof profileSchema>;
export type ProfilePreferences = z.infer<typeof preferencesSchema>;
export type PreferencesFormValues = z.input<typeof preferencesFormSchema>;

export const DEFAULT_PREFERENCES: ProfilePreferences = {
  displayName: null,
  intentions: [],
  wakeHour: 7,
  sleepHour: 23,
};

export const INTENTION_LABELS: Record<Intention, string> = {
  calm: "Calm",
  sleep: "Sleep",
  focus: "Focus",
  self_understanding: "Self-understanding",
};

export function summarizeIntentions(intentions: Intention[]): string {
  return intentions.map((intention) => INTENTION_LABELS[intention]).join(", ");
}

/** Adds or removes `intention`. The result is in the order of `Intention.options`. */
export function toggleIntention(
  selection: Intention[],
  intention: Intention,
): Intention[] {
  return Intention.options.filter((option) =>
    option === intention ? !selection.includes(option) : selection.includes(option),
  );
}
