import {
  interpretDreamRequestDescriptionMax,
  interpretDreamRequestDescriptionMin,
  interpretDreamRequestLifeContextOneMax,
  interpretDreamRequestTagsItemMax,
  interpretDreamRequestTagsMax,
  interpretDreamRequestTitleMax,
  WakeEmotion,
} from "@stillmere/shared/schemas";
import * as z from "zod";
import { collapseWhitespace, countCharacters } from "../text";
import type { DreamContent } from "./dream";
import { deriveTitle } from "./dreamTitle";
import { formatTags, parseTags } from "./tags";

export const DREAM_LIMITS = {
  title: interpretDreamRequestTitleMax,
  description: interpretDreamRequestDescriptionMax,
  lifeContext: interpretDreamRequestLifeContextOneMax,
};

export type DreamFormValues = Omit<DreamContent, "tags"> & { tags: string };

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `At most ${maxLength.toLocaleString()} characters`);
}

/** `maximumDate` is the latest calendar date that the form accepts. */
export function createDreamFormSchema(
  maximumDate: string,
): z.ZodType<DreamContent, DreamFormValues> {
  return z
    .object({
      description: createTextSchema(DREAM_LIMITS.description).min(
        interpretDreamRequestDescriptionMin,
        `At least ${interpretDreamRequestDescriptionMin} characters`,
      ),
      title: createTextSchema(DREAM_LIMITS.title),
      wakeEmotion: WakeEmotion,
      dreamDate: z.iso
        .date()
        .refine((date) => date <= maximumDate, "Choose today or an earlier day"),
      recurring: z.boolean(),
      tags: z
        .string()
        .transform(parseTags)
        .refine(
          (tags) => tags.length <= interpretDreamRequestTagsMax,
          `At most ${interpretDreamRequestTagsMax} tags`,
        )
        .refine(
          (tags) =>
            tags.every((tag) => countCharacters(tag) <= interpretDreamRequestTagsItemMax),
          `At most ${interpretDreamRequestTagsItemMax} characters in a tag. Separate tags with commas.`,
        ),
      lifeContext: createTextSchema(DREAM_LIMITS.lifeContext),
    })
    .transform((content) => ({
      ...content,
      title: collapseWhitespace(content.title) || deriveTitle(content.description),
    }));
}

export function createEmptyDream(dreamDate: string): DreamContent {
  return {
    title: "",
    description: "",
    dreamDate,
    wakeEmotion: "neutral",
    recurring: false,
    tags: [],
    lifeContext: "",
  };
}

export function toFormValues(content: DreamContent): DreamFormValues {
  const { title, description, dreamDate, wakeEmotion, recurring, lifeContext } = content;
  const tags = formatTags(content.tags);
  return { title, description, dreamDate, wakeEmotion, recurring, lifeContext, tags };
}

/** A new dream needs a draft once it has text, and a saved dream once any field differs. */
export function hasUnsavedContent(
  values: DreamFormValues,
  savedDream: DreamContent | null,
): boolean {
  if (!savedDream) {
    return [values.description, values.title, values.tags, values.lifeContext].some(
      (text) => text.trim() !== "",
    );
  }
  return Object.entries(toFormValues(savedDream)).some(
    ([field, savedValue]) => values[field as keyof DreamFormValues] !== savedValue,
  );
}
