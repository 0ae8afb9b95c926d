import * as z from "zod";

/** Converts an ISO 8601 instant to UTC with milliseconds, so that text order equals time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}
