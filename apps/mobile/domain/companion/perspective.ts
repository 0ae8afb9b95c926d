import type { Perspective } from "@stillmere/shared/api";
import { chatRequestPerspectiveDefault } from "@stillmere/shared/schemas";

export const DEFAULT_PERSPECTIVE: Perspective = chatRequestPerspectiveDefault;

export const PERSPECTIVE_TEXTS: Record<
  Perspective,
  { title: string; description: string }
> = {
  balanced: {
    title: "Balanced",
    description: "A little of each, following where you lead",
  },
  person_centred: {
    title: "Person-centred",
    description: "Stays close to what you feel, and trusts you to find your way",
  },
  psychoanalytic: {
    title: "Psychoanalytic",
    description: "Curious about old patterns and what goes unsaid",
  },
  jungian: {
    title: "Jungian",
    description: "Listens for images, and the sides of you that get less room",
  },
};
