import { WakeEmotion } from "@stillmere/shared/schemas";
import * as z from "zod";
import { PERIODS } from "./period";

/** Without a period, the filter covers the whole journal. */
const period = z.enum(PERIODS).optional();

/** The route parameters of the screen that lists the dreams with one emotion or symbol. */
export const dreamFilterSchema = z.union([
  z.object({ period, emotion: WakeEmotion }),
  z.object({ period, dreamId: z.uuid(), symbolIndex: z.coerce.number().int().min(0) }),
]);

export type DreamFilter = z.infer<typeof dreamFilterSchema>;
