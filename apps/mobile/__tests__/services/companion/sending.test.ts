import { randomUUID } from "node:crypto";
import { getReplyTemplate } from "../../../domain/crisis/rules";
import { removeConversation } from "../../../services/companion/conversations";
import { editDraft, getDraft } from "../../../services/companion/drafts";
import { resumeMessage, sendDraft } from "../../../services/companion/sending";
import {
  consumeMessageQuota,
  CRISIS_TEXT,
  getLastChatRequest,
  getUsedMessageCount,
  listStoredMessages,
} from "../../support/conversations";
import { phone, server } from "../../support/fixtures";
import { createTestAccount, startRuntime } from "../../support/testAccount";

const TEMPLATE = getReplyTemplate("self_harm");
const CONVERSATION_ID = randomUUID();

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

function sendText(text, conversationId = CONVERSATION_ID) {
  editDraft(account, conversationId, { text });
  return sendDraft(account, { conversationId, perspective: "balanced" });
}

const flushRequests = () => jest.advanceTimersByTimeAsync(100);
const listStoredTexts = () => listStoredMessages(account).map(({ text }) => text);
const resumeLastMessage = () =>
  resumeMessage(account, listStoredMessages(account).at(-1).id);
const isSupportSheetOpen = () =>
  account.runtime.stores.overlay.getState().isSupportSheetOpen;

describe("request", () => {
  it("succeeds after a reply that is longer than the API accepts", async () => {
    server.chat.queueReply("word ".repeat(3000));
    await sendText("Tell me everything");

    await sendText("Thank you");

    expect(listStoredMessages(account).map(({ status }) => status)).toEqual(
      Array(4).fill("done"),
    );
  });

  it("keeps a flagged message and its template in the history", async () => {
    await sendText(CRISIS_TEXT);

    await sendText("I rang my sister");

    expect(getLastChatRequest().messages.map(({ text }) => text)).toEqual([
      CRISIS_TEXT,
      TEMPLATE,
      "I rang my sister",
    ]);
  });

  it("delivers an earlier unsent message with the next one", async () => {
    phone.networkMonitor.set(false);
    await sendText("First");
    phone.networkMonitor.set(true);

    await sendText("Second");

    expect(listStoredMessages(account)[0]).toMatchObject({
      text: "First",
      status: "done",
    });
  });

  it("fails the message when the reply is blank", async () => {
    server.chat.queueReply(" \n");

    await expect(sendText("Hello")).rejects.toMatchObject({
      code: "model_output_invalid",
    });

    expect(listStoredMessages(account)).toMatchObject([
      { text: "Hello", status: "failed" },
    ]);
  });

  it("is aborted when its conversation is deleted", async () => {
    const stream = server.chat.queueReplyStream();
    const sending = sendText("Hello");

    removeConversation(account, CONVERSATION_ID);
    stream.sendDelta("Hello again");
    await sending;

    expect(stream.isAborted()).toBe(true);
    expect(listStoredMessages(account)).toEqual([]);
  });

  it("leaves only a failed message when the app is killed before the first delta", async () => {
    server.chat.queueReplyStream();
    void sendText("Hello");

    const { stores } = await startRuntime();

    expect(listStoredMessages(stores.session.getState().account)).toMatchObject([
      { text: "Hello", status: "failed" },
    ]);
  });
});

describe("quota", () => {
  it.each([
    ["is offline", () => phone.networkMonitor.set(false)],
    ["is interrupted", () => server.chat.queueInterruptedReply("It sounds")],
    ["is flagged by the server", () => server.chat.setModerationCategory("violence")],
  ])("is not used when the request %s", async (_outcome, arrange) => {
    arrange();

    await sendText("Hello");

    expect(getUsedMessageCount(account)).toBe(0);
  });

  it("is used once for a reply that needed Retry and Continue", async () => {
    phone.networkMonitor.set(false);
    await sendText("Hello");
    phone.networkMonitor.set(true);
    server.chat.queueInterruptedReply("It sounds");

    await resumeLastMessage();
    await resumeLastMessage();

    expect(getUsedMessageCount(account)).toBe(1);
  });

  it("counts a request in flight in another conversation", async () => {
    consumeMessageQuota(account, 9);
    server.chat.queueReplyStream();
    void sendText("Hello");

    await sendText("Hello again", randomUUID());

    expect(server.getRequests("POST /chat")).toHaveLength(1);
  });

  it("blocks Continue at the limit", async () => {
    server.chat.queueInterruptedReply("It sounds");
    await sendText("Hello");
    consumeMessageQuota(account);

    await resumeLastMessage();

    expect(account.stores.replies.getState().limitedConversationId).toBe(CONVERSATION_ID);
    expect(server.getRequests("POST /chat")).toHaveLength(1);
  });
});

describe("crisis rules", () => {
  it.each([
    ["the quota", CRISIS_TEXT, () => consumeMessageQuota(account)],
    ["the token", CRISIS_TEXT, () => server.auth.expireTokens()],
    ["the length limit", `${"So tired. ".repeat(250)}${CRISIS_TEXT}`, () => undefined],
  ])("run before %s", async (_check, text, arrange) => {
    arrange();

    await sendText(text);

    expect(isSupportSheetOpen()).toBe(true);
    expect(listStoredTexts()).toEqual([text, TEMPLATE]);
  });

  it("run while a reply is streaming, which keeps its position", async () => {
    const stream = server.chat.queueReplyStream();
    const sending = sendText("Hello");

    await sendText(CRISIS_TEXT);
    stream.sendDelta("Hello to you");
    stream.sendDone();
    await sending;

    expect(listStoredTexts()).toEqual(["Hello", "Hello to you", CRISIS_TEXT, TEMPLATE]);
  });

  it("make no request and use no quota", async () => {
    await sendText(CRISIS_TEXT);

    expect(server.getRequests("POST /chat")).toEqual([]);
    expect(getUsedMessageCount(account)).toBe(0);
  });

  it("open the Support sheet when the disk is full", async () => {
    phone.databaseStorage.setReadOnly(true);

    await expect(sendText(CRISIS_TEXT)).rejects.toMatchObject({
      code: "SQLITE_READONLY",
    });

    expect(isSupportSheetOpen()).toBe(true);
  });
});

describe("server moderation", () => {
  it("replaces the partial text of a flagged continuation with the template", async () => {
    server.chat.queueInterruptedReply("It sounds");
    await sendText("Hello");
    server.chat.setModerationCategory("self_harm");

    await resumeLastMessage();

    expect(listStoredTexts()).toEqual(["Hello", TEMPLATE]);
  });

  it("flags a message whose Retry the limit blocked", async () => {
    phone.networkMonitor.set(false);
    await sendText("Hello");
    phone.networkMonitor.set(true);
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    await resumeLastMessage();
    await flushRequests();

    expect(listStoredMessages(account)).toMatchObject([
      { flagged: true, status: "done" },
      { text: TEMPLATE },
    ]);
  });

  it("stores a blocked draft once after a double tap", async () => {
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    await Promise.all([sendText("Hello"), sendText("Hello")]);
    await flushRequests();

    expect(listStoredTexts()).toEqual(["Hello", TEMPLATE]);
  });

  it("keeps a draft that was edited during moderation", async () => {
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    void sendText("Hello");
    editDraft(account, CONVERSATION_ID, { text: "Hello, and more" });
    await flushRequests();

    expect(getDraft(account, CONVERSATION_ID).text).toBe("Hello, and more");
  });
});
