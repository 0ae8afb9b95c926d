import type { ChatRequest } from "@stillmere/shared/api";
import { chatRequestMessagesMax } from "@stillmere/shared/schemas";
import { findConversation } from "../../db/conversations";
import { findDream } from "../../db/dreams";
import { listMemoryNoteTexts } from "../../db/memoryNotes";
import { listRecentMessages, updateMessages } from "../../db/messages";
import type { ConversationMessage } from "../../domain/companion/conversation";
import { createRequestHistory } from "../../domain/companion/history";
import { getTimeOfDay } from "../../domain/profile/dailyRhythm";
import { summarizeIntentions } from "../../domain/profile/profile";
import { getProfile } from "../profile/profile";
import type { Account } from "../runtime";
import { appendAssistantMessage } from "./messages";
import { recoverUnsavedReply } from "./recovery";

/** One chat request, and the rows that its outcome changes. */
export interface Exchange {
  request: ChatRequest;
  /** The user message that `reply` answers. */
  prompt: ConversationMessage;
  /** Every user message in `request` that the server has not answered yet. */
  undeliveredIds: string[];
  reply: ConversationMessage;
}

/** Marks the rows of a new request as in flight. With `partialReply`, it is a continuation. */
export function openExchange(
  account: Account,
  conversationId: string,
  partialReply?: ConversationMessage,
): Exchange {
  recoverUnsavedReply(account, conversationId);
  const history = listRecentMessages(account.db, conversationId, {
    limit: chatRequestMessagesMax,
    until: partialReply?.createdAt,
  });
  const userMessages = history.filter(({ role }) => role === "user");
  const prompt = userMessages.at(-1);
  if (!prompt) throw new Error("openExchange requires a user message in the history");

  const undeliveredIds = userMessages
    .filter(({ status }) => status !== "done")
    .map(({ id }) => id);
  updateMessages(account.db, undeliveredIds, { status: "sending" });
  if (partialReply)
    updateMessages(account.db, [partialReply.id], { status: "streaming" });
  const reply: ConversationMessage = partialReply
    ? { ...partialReply, status: "streaming" }
    : appendAssistantMessage(account, conversationId, { text: "", status: "streaming" });

  const request = createChatRequest(account, conversationId, history);
  return { request, prompt, undeliveredIds, reply };
}

function createChatRequest(
  account: Account,
  conversationId: string,
  history: ConversationMessage[],
): ChatRequest {
  const conversation = findConversation(account.db, conversationId);
  const dream = conversation?.dreamId
    ? findDream(account.db, conversation.dreamId)
    : null;
  const messages = createRequestHistory(history);
  return {
    messages,
    isContinuation: messages.at(-1)?.role === "assistant",
    intentionsSummary: summarizeIntentions(getProfile(account).intentions),
    timeOfDay: getTimeOfDay(new Date().getHours()),
    perspective: conversation?.perspective,
    memoryNotes: listMemoryNoteTexts(account.db),
    dream: dream && {
      title: dream.title,
      description: dream.description,
      wakeEmotion: dream.wakeEmotion,
    },
  };
}
