import * as z from "zod";
import { timestampSchema } from "../timestamp";

export const favoriteSchema = z.object({
  /** The meditation's id. */
  id: z.string(),
  updatedAt: timestampSchema,
});
