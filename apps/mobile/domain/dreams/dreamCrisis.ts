import { detectCrisis } from "../crisis/rules";
import type { DreamContent } from "./dream";

/** `lifeContext` is checked as waking text, and the other fields as a dream report. */
export function hasCrisisLanguage({
  title,
  description,
  tags,
  lifeContext,
}: DreamContent): boolean {
  const dreamTexts = [title, description, ...tags];
  return (
    detectCrisis(lifeContext) !== null ||
    dreamTexts.some((text) => detectCrisis(text, { isDreamReport: true }) !== null)
  );
}
