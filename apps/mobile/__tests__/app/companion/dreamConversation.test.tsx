import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { findConversation } from "../../../db/conversations";
import { deleteDream, upsertDream } from "../../../db/dreams";
import { startDreamConversation } from "../../../services/companion/conversations";
import {
  appendAssistantMessage,
  appendUserMessage,
} from "../../../services/companion/messages";
import { createNumberedTexts, getLastChatRequest } from "../../support/conversations";
import { sendMessage } from "../../support/conversationScreen";
import { phone, START_TIME } from "../../support/fixtures";
import { renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

const DREAM = {
  title: "The *other* room",
  description: "I found one more room in my old house.",
  wakeEmotion: "confusion",
};
const dreamId = randomUUID();
let account;
let conversationId;

const renderConversation = () => renderApp({ route: `/conversation/${conversationId}` });

const startConversation = () =>
  startDreamConversation(account, {
    dreamId,
    dreamTitle: DREAM.title,
    question: "What was in the room?",
  });

beforeEach(async () => {
  account = await createTestAccount();
  const now = START_TIME.toISOString();
  upsertDream(account.db, {
    ...DREAM,
    id: dreamId,
    dreamDate: "2027-01-08",
    recurring: false,
    tags: [],
    lifeContext: "",
    createdAt: now,
    updatedAt: now,
  });
  conversationId = startConversation();
});

it("opens offline with the literal title and the question", async () => {
  phone.networkMonitor.set(false);

  await renderConversation();

  expect(screen.getByText(/“The \*other\* room”/)).toBeVisible();
  expect(screen.getByText("What was in the room?")).toBeVisible();
});

it("has the dream's title until the first user message", async () => {
  await renderConversation();
  expect(findConversation(account.db, conversationId).title).toBe(DREAM.title);

  await sendMessage("It was empty");
  await sendMessage("And bright");

  expect(findConversation(account.db, conversationId).title).toBe("It was empty");
});

it("sends the dream with the last 20 messages of a longer conversation", async () => {
  for (const text of createNumberedTexts(25)) {
    appendAssistantMessage(account, conversationId, { text, status: "done" });
  }
  await renderConversation();

  await sendMessage("It was empty");

  expect(getLastChatRequest().messages).toHaveLength(20);
  expect(getLastChatRequest().dream).toEqual(DREAM);
});

it("stops sending the dream after it is deleted", async () => {
  deleteDream(account.db, dreamId);
  await renderConversation();

  await sendMessage("It was empty");

  expect(getLastChatRequest().dream).toBeNull();
});

it("is reused until the user answers", () => {
  expect(startConversation()).toBe(conversationId);
});

it("is not reused after the user answers", () => {
  const target = { conversationId, perspective: "balanced" };
  appendUserMessage(account, target, { text: "It was empty", status: "done" });

  expect(startConversation()).not.toBe(conversationId);
});
