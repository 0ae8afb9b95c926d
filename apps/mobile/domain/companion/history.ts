import type { ChatRequest } from "@stillmere/shared/api";
import {
  assistantMessageTextMax,
  chatRequestMessagesMax,
  userMessageTextMax,
} from "@stillmere/shared/schemas";
import { countCharacters, truncateText } from "../text";
import type { ConversationMessage } from "./conversation";

export type HistoryMessage = Pick<ConversationMessage, "role" | "text" | "mood">;

export function isMessageTooLong(text: string): boolean {
  return countCharacters(text.trim()) > userMessageTextMax;
}

/**
 * Fits `messages` (oldest first) to the API's limits. Stored text can exceed them: a reply has
 * no length limit, and a flagged message is stored without the length check.
 */
export function createRequestHistory(
  messages: HistoryMessage[],
): ChatRequest["messages"] {
  return messages
    .slice(-chatRequestMessagesMax)
    .map(({ role, text, mood }) =>
      role === "user"
        ? { role, text: truncateText(text, userMessageTextMax), mood }
        : { role, text: truncateText(text, assistantMessageTextMax) },
    )
    .filter(({ text }) => text.trim() !== "");
}
