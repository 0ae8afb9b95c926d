import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const sessionPlaySchema = z.object({
  id: z.uuid(),
  meditationId: z.string(),
  startedAt: timestampSchema,
  listenedSec: z.int().min(0),
  completed: z.boolean(),
  updatedAt: timestampSchema,
});

export type SessionPlay = z.infer<typeof sessionPlaySchema>;
