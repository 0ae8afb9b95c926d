import { randomUUID } from "node:crypto";
import { editDraft } from "../../services/companion/drafts";
import { resumeMessage, sendDraft } from "../../services/companion/sending";
import { listStoredMessages } from "./conversations";

export const CONVERSATION_ID = randomUUID();

export function sendText(account, text, conversationId = CONVERSATION_ID) {
  editDraft(account, conversationId, { text });
  return sendDraft(account, { conversationId, perspective: "balanced" });
}

export function resumeLastMessage(account) {
  return resumeMessage(account, listStoredMessages(account).at(-1).id);
}

export function listStoredTexts(account) {
  return listStoredMessages(account).map(({ text }) => text);
}
