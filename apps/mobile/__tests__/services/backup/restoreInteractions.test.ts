import { addMinutes } from "date-fns/addMinutes";
import { removeAllConversations } from "../../../services/companion/conversations";
import { editDraft, getDraft, saveDraft } from "../../../services/companion/drafts";
import { loadDreamDetails, removeDream } from "../../../services/dreams/dreams";
import { startInterpretation } from "../../../services/dreams/interpretation";
import { getLiveMessage } from "../../../store/replyStore";
import { createBackupJson } from "../../support/backupFiles";
import { getLastChatRequest, listStoredMessages } from "../../support/conversations";
import { addDream, addInterpretation, createEntityFields } from "../../support/dreamData";
import { server, START_TIME } from "../../support/fixtures";
import { readAllRows, restoreJson } from "../../support/restoreJson";
import {
  CONVERSATION_ID,
  listStoredTexts,
  resumeLastMessage,
  sendText,
} from "../../support/sending";
import { INTERPRET_ROUTE, INTERPRETATION } from "../../support/server/dreamRoutes";
import { createTestAccount, flushBackgroundWork } from "../../support/testAccount";

const LATER_TIME = addMinutes(START_TIME, 1);

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

/** Returns the account's current rows as a file, with `tables` replacing those of the same name. */
function exportJson(tables = {}) {
  return createBackupJson({ ...readAllRows(account.db), ...tables });
}

describe("conversations", () => {
  it("lets a reply that is streaming finish", async () => {
    const stream = server.chat.queueReplyStream();
    const sending = sendText(account, "Hello");
    stream.sendDelta("It sounds");
    await flushBackgroundWork();

    await restoreJson(account, exportJson());
    stream.sendDelta(" hard");
    stream.sendDone();
    await sending;

    expect(listStoredMessages(account)[1]).toMatchObject({
      text: "It sounds hard",
      status: "done",
    });
  });

  it("shows the file's newer version of an interrupted reply", async () => {
    server.chat.queueInterruptedReply("It sounds");
    await sendText(account, "Hello");
    const reply = {
      ...listStoredMessages(account)[1],
      text: "It sounds hard",
      status: "done",
      updatedAt: LATER_TIME.toISOString(),
    };

    await restoreJson(account, exportJson({ messages: [reply] }));

    expect(getLiveMessage(account.stores.replies.getState(), reply)).toEqual(reply);
  });

  it("shows a draft that was cleared after the export", async () => {
    await sendText(account, "Hello");
    editDraft(account, CONVERSATION_ID, { text: "Half a thought" });
    saveDraft(account, CONVERSATION_ID);
    const json = exportJson();
    editDraft(account, CONVERSATION_ID, { text: "" });
    saveDraft(account, CONVERSATION_ID);

    await restoreJson(account, json);

    expect(getDraft(account, CONVERSATION_ID).text).toBe("Half a thought");
  });

  it("keeps a Retry apart from the request that Delete all chats cancelled", async () => {
    const cancelledStream = server.chat.queueReplyStream();
    const retryStream = server.chat.queueReplyStream();
    const sending = sendText(account, "Hello");
    const json = exportJson();
    removeAllConversations(account);
    await restoreJson(account, json);

    const retry = resumeLastMessage(account);
    cancelledStream.sendDelta("Cancelled reply");
    cancelledStream.sendDone();
    await sending;
    retryStream.sendDelta("New reply");
    retryStream.sendDone();
    await retry;

    expect(listStoredTexts(account)).toEqual(["Hello", "New reply"]);
  });

  it("sends only the newest 20 of 25 restored memory notes", async () => {
    const memoryNotes = Array.from({ length: 25 }, (_, index) => ({
      ...createEntityFields(addMinutes(START_TIME, -index)),
      text: `Note ${index}`,
      conversationId: null,
    }));
    await restoreJson(account, exportJson({ memoryNotes }));

    await sendText(account, "Hello");

    expect(getLastChatRequest().memoryNotes).toEqual(
      memoryNotes.slice(0, 20).map(({ text }) => text),
    );
  });
});

describe("interpretations", () => {
  it("stores the result for a dream that was deleted and restored during the request", async () => {
    const dream = addDream(account);
    addInterpretation(account, dream);
    const json = exportJson();
    const response = Promise.withResolvers();
    server.respondOnce(INTERPRET_ROUTE, () => response.promise);
    startInterpretation(account, dream.id);
    removeDream(account, dream.id);

    await restoreJson(account, json);
    response.resolve(Response.json(INTERPRETATION));
    await flushBackgroundWork();

    expect(loadDreamDetails(account, dream.id).interpretation).toMatchObject(
      INTERPRETATION,
    );
  });

  it("shows no failure for a request that a later one replaced", async () => {
    const dream = addDream(account);
    addInterpretation(account, dream, { status: "pending" });
    const json = exportJson();
    jest.setSystemTime(LATER_TIME);
    addInterpretation(account, dream);

    await restoreJson(account, json);

    expect(loadDreamDetails(account, dream.id).hasFailedRequest).toBe(false);
  });
});
