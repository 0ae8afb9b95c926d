import { InterpretDreamRequest, WakeEmotion } from "@stillmere/shared/schemas";
import * as z from "zod";
import { timestampSchema } from "../timestamp";

const { title, description, tags } = InterpretDreamRequest.shape;

export const dreamSchema = z.object({
  id: z.uuid(),
  title,
  description,
  /** A calendar date, `YYYY-MM-DD`, with no time zone. */
  dreamDate: z.iso.date(),
  wakeEmotion: WakeEmotion,
  recurring: z.boolean(),
  tags,
  lifeContext: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Unsaved editor content. Its `id` is the dream's id, or "new". */
export const dreamDraftSchema = dreamSchema.omit({ createdAt: true }).extend({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
});

export const interpretationSchema = z.object({
  id: z.uuid(),
  dreamId: z.uuid(),
  symbols: z.array(z.object({ symbol: z.string(), reflection: z.string() })),
  themes: z.array(z.string()),
  wakingLinks: z.string(),
  questions: z.array(z.string()),
  /** The dream's description when the interpretation was requested. */
  sourceDescription: z.string(),
  status: z.enum(["pending", "done", "failed"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DreamEntry = z.infer<typeof dreamSchema>;
export type DreamDraft = z.infer<typeof dreamDraftSchema>;
export type Interpretation = z.infer<typeof interpretationSchema>;

/** The fields that the editor sets. */
export type DreamContent = Omit<DreamEntry, "id" | "createdAt" | "updatedAt">;

export interface DreamSummary extends Pick<
  DreamEntry,
  "id" | "title" | "dreamDate" | "wakeEmotion" | "recurring" | "createdAt"
> {
  excerpt: string;
  isInterpreted: boolean;
}

export const NEW_DREAM_DRAFT_ID = "new";

export const WAKE_EMOTION_LABELS: Record<WakeEmotion, string> = {
  calm: "Calm",
  joy: "Joy",
  fear: "Fear",
  sadness: "Sadness",
  confusion: "Confusion",
  anger: "Anger",
  neutral: "Neutral",
};
