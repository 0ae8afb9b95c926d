import { randomUUID } from "node:crypto";
import { getReplyTemplate } from "../../../domain/crisis/rules";
import { removeConversation } from "../../../services/companion/conversations";
import { editDraft, getDraft, saveDraft } from "../../../services/companion/drafts";
import {
  consumeMessageQuota,
  CRISIS_TEXT,
  getLastChatRequest,
  getUsedMessageCount,
  listStoredMessages,
} from "../../support/conversations";
import { phone, server } from "../../support/fixtures";
import { collectStatesAfterKill } from "../../support/killPoints";
import { CONVERSATION_ID, resumeLastMessage, sendText } from "../../support/sending";
import { DEFAULT_REPLY } from "../../support/server/companionRoutes";
import { createTestAccount } from "../../support/testAccount";

const TEMPLATE = getReplyTemplate("self_harm");

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

describe("request", () => {
  it("succeeds after a reply that is longer than the API accepts", async () => {
    server.chat.queueReply("word ".repeat(3000));
    await sendText(account, "Tell me everything");

    await sendText(account, "Thank you");

    expect(listStoredMessages(account).map(({ status }) => status)).toEqual(
      Array(4).fill("done"),
    );
  });

  it("keeps a flagged message and its template in the history", async () => {
    await sendText(account, CRISIS_TEXT);

    await sendText(account, "I rang my sister");

    expect(getLastChatRequest().messages.map(({ text }) => text)).toEqual([
      CRISIS_TEXT,
      TEMPLATE,
      "I rang my sister",
    ]);
  });

  it("delivers an earlier unsent message with the next one", async () => {
    phone.networkMonitor.set(false);
    await sendText(account, "First");
    phone.networkMonitor.set(true);

    await sendText(account, "Second");

    expect(listStoredMessages(account)[0]).toMatchObject({
      text: "First",
      status: "done",
    });
  });

  it("fails the message when the reply is blank", async () => {
    server.chat.queueReply(" \n");

    await expect(sendText(account, "Hello")).rejects.toMatchObject({
      code: "model_output_invalid",
    });

    expect(listStoredMessages(account)).toMatchObject([
      { text: "Hello", status: "failed" },
    ]);
  });

  it("is aborted when its conversation is deleted", async () => {
    const stream = server.chat.queueReplyStream();
    const sending = sendText(account, "Hello");

    removeConversation(account, CONVERSATION_ID);
    stream.sendDelta("Hello again");
    await sending;

    expect(stream.isAborted()).toBe(true);
    expect(listStoredMessages(account)).toEqual([]);
  });
});

describe("quota", () => {
  it.each([
    ["is offline", () => phone.networkMonitor.set(false)],
    ["is interrupted", () => server.chat.queueInterruptedReply("It sounds")],
    ["is flagged by the server", () => server.chat.setModerationCategory("violence")],
  ])("is not used when the request %s", async (_outcome, arrange) => {
    arrange();

    await sendText(account, "Hello");

    expect(getUsedMessageCount(account)).toBe(0);
  });

  it("is used once for a reply that needed Retry and Continue", async () => {
    phone.networkMonitor.set(false);
    await sendText(account, "Hello");
    phone.networkMonitor.set(true);
    server.chat.queueInterruptedReply("It sounds");

    await resumeLastMessage(account);
    await resumeLastMessage(account);

    expect(getUsedMessageCount(account)).toBe(1);
  });

  it("counts a request in flight in another conversation", async () => {
    consumeMessageQuota(account, 9);
    server.chat.queueReplyStream();
    void sendText(account, "Hello");

    await sendText(account, "Hello again", randomUUID());

    expect(server.getRequests("POST /chat")).toHaveLength(1);
  });

  it("blocks Continue at the limit", async () => {
    server.chat.queueInterruptedReply("It sounds");
    await sendText(account, "Hello");
    consumeMessageQuota(account);

    await resumeLastMessage(account);

    expect(account.stores.replies.getState().limitedConversationId).toBe(CONVERSATION_ID);
    expect(server.getRequests("POST /chat")).toHaveLength(1);
  });
});

it("keeps the text exactly once when the app is killed at any step", async () => {
  const states = await collectStatesAfterKill({
    arrange(sender) {
      editDraft(sender, CONVERSATION_ID, { text: "Hello" });
      saveDraft(sender, CONVERSATION_ID);
    },
    action: (sender) => sendText(sender, "Hello"),
    readState: (sender) => ({
      draft: getDraft(sender, CONVERSATION_ID).text,
      messages: listStoredMessages(sender).map(
        ({ status, text }) => `${status}: ${text}`,
      ),
    }),
  });

  expect(states).toEqual([
    { draft: "Hello", messages: [] },
    { draft: "", messages: ["failed: Hello"] },
    { draft: "", messages: ["done: Hello", `failed: ${DEFAULT_REPLY}`] },
    { draft: "", messages: ["done: Hello", `done: ${DEFAULT_REPLY}`] },
  ]);
});
