import { collapseWhitespace } from "../text";
import { escapeMarkdown } from "./markdown";

const DEFAULT_QUESTION = "Which moment has stayed with you most since you woke?";

export interface DreamTopic {
  dreamId: string;
  dreamTitle: string;
  /** A reflection question from the dream's interpretation, if it has one. */
  question: string | null;
}

/** Returns the markdown of the first assistant message of a conversation about a dream. */
export function createDreamOpening({ dreamTitle, question }: DreamTopic): string {
  const title = collapseWhitespace(dreamTitle);
  return escapeMarkdown(
    `Let's stay a while with your dream, “${title}”.\n\n${question ?? DEFAULT_QUESTION}`,
  );
}
