import * as z from "zod";
import { defineSetting } from "../setting";

/** How long a cue stays after its speech ends, so that a short one can be read. */
const CUE_HOLD_SEC = 2.5;

const cueSchema = z.object({
  startSec: z.number(),
  endSec: z.number(),
  text: z.string(),
});
const captionsSchema = z.object({ cues: z.array(cueSchema) });

export type CaptionCue = z.infer<typeof cueSchema>;

export const showsCaptionsSetting = defineSetting({
  key: "showsCaptions",
  schema: z.boolean(),
  defaultValue: false,
});

/** Returns null if `json` is not a captions file. */
export function parseCaptions(json: string): CaptionCue[] | null {
  try {
    return captionsSchema.parse(JSON.parse(json)).cues;
  } catch {
    return null;
  }
}

export function findCaptionText(cues: CaptionCue[], positionSec: number): string | null {
  const cue = cues.findLast(({ startSec }) => startSec <= positionSec);
  return cue && positionSec < cue.endSec + CUE_HOLD_SEC ? cue.text : null;
}
