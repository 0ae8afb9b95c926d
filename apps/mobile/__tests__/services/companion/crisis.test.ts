import { getReplyTemplate } from "../../../domain/crisis/rules";
import { removeAllConversations } from "../../../services/companion/conversations";
import { editDraft, getDraft } from "../../../services/companion/drafts";
import {
  consumeMessageQuota,
  CRISIS_TEXT,
  getUsedMessageCount,
  listStoredMessages,
} from "../../support/conversations";
import { phone, server } from "../../support/fixtures";
import {
  CONVERSATION_ID,
  listStoredTexts,
  resumeLastMessage,
  sendText,
} from "../../support/sending";
import {
  createTestAccount,
  flushBackgroundWork,
  isSupportSheetOpen,
} from "../../support/testAccount";

const TEMPLATE = getReplyTemplate("self_harm");

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

describe("crisis rules", () => {
  it.each([
    ["the quota", CRISIS_TEXT, () => consumeMessageQuota(account)],
    ["the token", CRISIS_TEXT, () => server.auth.expireTokens()],
    ["the length limit", `${"So tired. ".repeat(250)}${CRISIS_TEXT}`, () => undefined],
  ])("run before %s", async (_check, text, arrange) => {
    arrange();

    await sendText(account, text);

    expect(isSupportSheetOpen(account)).toBe(true);
    expect(listStoredTexts(account)).toEqual([text, TEMPLATE]);
  });

  it("run while a reply is streaming, which keeps its position", async () => {
    const stream = server.chat.queueReplyStream();
    const sending = sendText(account, "Hello");

    await sendText(account, CRISIS_TEXT);
    stream.sendDelta("Hello to you");
    stream.sendDone();
    await sending;

    expect(listStoredTexts(account)).toEqual([
      "Hello",
      "Hello to you",
      CRISIS_TEXT,
      TEMPLATE,
    ]);
  });

  it("make no request", async () => {
    await sendText(account, CRISIS_TEXT);

    expect(server.getRequests("POST /chat")).toEqual([]);
  });

  it("use no quota", async () => {
    await sendText(account, CRISIS_TEXT);

    expect(getUsedMessageCount(account)).toBe(0);
  });

  it("open the Support sheet when the disk is full", async () => {
    phone.databaseStorage.setReadOnly(true);

    await expect(sendText(account, CRISIS_TEXT)).rejects.toMatchObject({
      code: "SQLITE_READONLY",
    });

    expect(isSupportSheetOpen(account)).toBe(true);
  });
});

describe("server moderation", () => {
  it("replaces the partial text of a flagged continuation with the template", async () => {
    server.chat.queueInterruptedReply("It sounds");
    await sendText(account, "Hello");
    server.chat.setModerationCategory("self_harm");

    await resumeLastMessage(account);

    expect(listStoredTexts(account)).toEqual(["Hello", TEMPLATE]);
  });

  it("flags a message whose Retry the limit blocked", async () => {
    phone.networkMonitor.set(false);
    await sendText(account, "Hello");
    phone.networkMonitor.set(true);
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    await resumeLastMessage(account);
    await flushBackgroundWork();

    expect(listStoredMessages(account)).toMatchObject([
      { flagged: true, status: "done" },
      { text: TEMPLATE },
    ]);
  });

  it("stores a blocked draft once after a double tap", async () => {
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    await Promise.all([sendText(account, "Hello"), sendText(account, "Hello")]);
    await flushBackgroundWork();

    expect(listStoredTexts(account)).toEqual(["Hello", TEMPLATE]);
  });

  it("keeps a draft that was edited during moderation", async () => {
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    void sendText(account, "Hello");
    editDraft(account, CONVERSATION_ID, { text: "Hello, and more" });
    await flushBackgroundWork();

    expect(getDraft(account, CONVERSATION_ID).text).toBe("Hello, and more");
  });

  it("does not store a draft that Delete all chats removed during moderation", async () => {
    consumeMessageQuota(account);
    server.chat.setModerationCategory("self_harm");

    void sendText(account, "Hello");
    removeAllConversations(account);
    await flushBackgroundWork();

    expect(listStoredTexts(account)).toEqual([]);
  });
});
