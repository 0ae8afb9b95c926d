import * as z from "zod";

/** A UTC instant with milliseconds. The fixed width makes text order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}
