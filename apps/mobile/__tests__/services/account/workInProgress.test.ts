import { deleteAccount } from "../../../services/account/accountDeletion";
import { signOut } from "../../../services/auth/session";
import { removeAllConversations } from "../../../services/companion/conversations";
import { loadDreamDetails } from "../../../services/dreams/dreams";
import { startInterpretation } from "../../../services/dreams/interpretation";
import { saveForOffline } from "../../../services/meditate/downloads";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { listStoredMessages } from "../../support/conversations";
import { addDream } from "../../support/dreamData";
import { phone, server } from "../../support/fixtures";
import { createAccountWithCatalogue } from "../../support/meditations";
import { sendText } from "../../support/sending";
import { INTERPRET_ROUTE } from "../../support/server/dreamRoutes";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import { createPendingResponse } from "../../support/server/responses";
import { listStoredData } from "../../support/storedData";
import { flushBackgroundWork, signInAccount } from "../../support/testAccount";

const FILE_ROUTE = "GET /media/file";
const ROUTES = ["POST /chat", INTERPRET_ROUTE, FILE_ROUTE];

let account;
let dream;
let stream;

// A reply streams, a dream is interpreted, audio plays and a download runs.
beforeEach(async () => {
  account = await createAccountWithCatalogue();
  await startPlayback(account, MEDITATIONS.firstLight);
  server.respondOnce(FILE_ROUTE, createPendingResponse);
  void saveForOffline(account, MEDITATIONS.rainOnTheLake);

  dream = addDream(account);
  server.respondOnce(INTERPRET_ROUTE, createPendingResponse);
  startInterpretation(account, dream.id);

  stream = server.chat.queueReplyStream();
  stream.sendDelta("It sounds");
  void sendText(account, "Hello");
  await flushBackgroundWork();
});

function listAbortedRoutes() {
  return ROUTES.filter((route) => server.getRequests(route).at(-1).signal.aborted);
}

describe.each([
  ["sign-out", signOut],
  ["account deletion", deleteAccount],
])("%s", (_action, closeAccount) => {
  beforeEach(async () => {
    await closeAccount(account);
    await jest.advanceTimersByTimeAsync(1000);
  });

  it("aborts every request", () => {
    expect(listAbortedRoutes()).toEqual(ROUTES);
  });

  it("unloads the audio", () => {
    expect(phone.audioOutput.state.track).toBeNull();
  });

  it("reports no error", () => {
    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

it("stores nothing after the account is deleted", async () => {
  await deleteAccount(account);
  await jest.runOnlyPendingTimersAsync();

  expect(listStoredData(account)).toEqual([]);
});

describe("the sign-in after a sign-out", () => {
  beforeEach(async () => {
    await signOut(account);
    account = await signInAccount();
  });

  it("has the partial reply", () => {
    expect(listStoredMessages(account)[1]).toMatchObject({
      text: "It sounds",
      status: "failed",
    });
  });

  it("shows the interpretation as failed", () => {
    expect(loadDreamDetails(account, dream.id).hasFailedRequest).toBe(true);
  });
});

describe("Delete all chats", () => {
  beforeEach(async () => {
    removeAllConversations(account);
    stream.sendDelta(" hard");
    await flushBackgroundWork();
  });

  it("aborts only the reply", () => {
    expect(listAbortedRoutes()).toEqual(["POST /chat"]);
  });

  it("stores no later text", () => {
    expect(listStoredMessages(account)).toEqual([]);
  });
});
