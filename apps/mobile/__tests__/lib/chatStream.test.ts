import { MODEL_TIMEOUT_MS } from "../../lib/chatStream";
import { phone, server } from "../support/fixtures";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createPendingResponse,
} from "../support/server/responses";
import { createTestAccount } from "../support/testAccount";

const REQUEST = {
  messages: [{ role: "user", text: "Hello" }],
  intentionsSummary: "",
  timeOfDay: "morning",
};

let account;
let stream;

beforeEach(async () => {
  account = await createTestAccount();
  stream = server.chat.queueReplyStream();
});

/** Resolves with the stream's result or with its error. */
function readStream(onDelta = jest.fn()) {
  return account.api.streamChat(REQUEST, onDelta).catch((error) => error);
}

it("passes each delta on verbatim and in order", async () => {
  const onDelta = jest.fn();
  stream.sendDelta("It sounds");
  stream.sendDelta(" as if\n");
  stream.sendDone();

  await readStream(onDelta);

  expect(onDelta.mock.calls).toEqual([["It sounds"], [" as if\n"]]);
});

it.each([true, false])(
  "resolves with flagged=%s from the done event",
  async (flagged) => {
    stream.sendDone(flagged);

    expect(await readStream()).toEqual({ flagged });
  },
);

it.each([
  ["an error event", "model_refused", () => stream.sendError("model_refused")],
  ["an end without a done event", "stream_interrupted", () => stream.closeConnection()],
  ["an unknown event", "response_invalid", () => stream.sendEvent({ type: "other" })],
  ["no connection", "offline", () => phone.networkMonitor.set(false)],
  [
    "a captive portal",
    "response_invalid",
    () => server.respondOnce("POST /chat", createCaptivePortalResponse),
  ],
])("reports %s as %s", async (_cause, code, arrange) => {
  arrange();

  expect(await readStream()).toMatchObject({ code });
});

it("reports the Retry-After of a rate limit", async () => {
  server.respondOnce("POST /chat", () =>
    createErrorResponse(429, "rate_limited", { "Retry-After": "40" }),
  );

  expect(await readStream()).toMatchObject({ code: "rate_limited", retryAfterSec: 40 });
});

it("times out when no response arrives", async () => {
  server.respondOnce("POST /chat", createPendingResponse);
  const result = readStream();

  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: "timeout" });
});

it("times out when the stream stalls after a delta", async () => {
  stream.sendDelta("It sounds");
  const result = readStream();

  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: "timeout" });
});

it("restarts the timeout after each delta", async () => {
  const result = readStream();

  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS - 1);
  stream.sendDelta("It sounds");
  await jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS - 1);
  stream.sendDone();

  expect(await result).toEqual({ flagged: false });
});

it("is cancelled when the account closes", async () => {
  const result = readStream();

  await account.close();

  expect(await result).toMatchObject({ code: "cancelled" });
});

it("closes the connection when onDelta throws", async () => {
  stream.sendDelta("It sounds");

  await readStream(() => {
    throw new Error("consumer failed");
  });

  expect(stream.isAborted()).toBe(true);
});
