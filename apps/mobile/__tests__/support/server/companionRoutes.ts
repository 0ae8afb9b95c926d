import replyTemplates from "@stillmere/shared/replyTemplates.json";
import { ChatRequest, ModerationRequest, ReportRequest } from "@stillmere/shared/schemas";
import { createEmptyResponse, createErrorResponse } from "./responses";

export const DEFAULT_REPLY = "That sounds like a lot to carry. What weighs the most?";

// The API checks the last role in a validator, which the OpenAPI file cannot express.
const streamBodySchema = ChatRequest.strict().refine(
  ({ messages, isContinuation }) =>
    messages.at(-1)?.role === (isContinuation ? "assistant" : "user") &&
    messages.some(({ role }) => role === "user"),
);

function validateBody(schema, handler) {
  return (request) =>
    schema.safeParse(request.body).success
      ? handler(request)
      : createErrorResponse(422, "request_invalid");
}

/** An event stream that a test writes to, before or after the request arrives. */
function createReplyStream() {
  let controller;
  let isAborted = false;
  const body = new ReadableStream({ start: (value) => void (controller = value) });

  function sendEvent(event) {
    if (isAborted) return;
    controller.enqueue(
      new TextEncoder().encode(`data: ${JSON.stringify(event)}\r\n\r\n`),
    );
  }

  return {
    sendEvent,
    sendDelta: (text) => sendEvent({ type: "delta", text }),
    sendDone: (flagged = false) => sendEvent({ type: "done", flagged }),
    sendError: (code) => sendEvent({ type: "error", code }),
    closeConnection: () => controller.close(),
    isAborted: () => isAborted,
    createResponse(signal) {
      signal.addEventListener("abort", () => {
        isAborted = true;
        controller.error(signal.reason);
      });
      const headers = new Headers({ "Content-Type": "text/event-stream; charset=utf-8" });
      return { ok: true, status: 200, headers, body };
    },
  };
}

export function createCompanionRoutes() {
  const queuedStreams = [];
  let moderationCategory = "none";

  function createCompleteStream() {
    const stream = createReplyStream();
    const template = replyTemplates[moderationCategory];
    stream.sendDelta(template ?? DEFAULT_REPLY);
    stream.sendDone(template !== undefined);
    return stream;
  }

  /** Returns the stream that answers the next chat request. */
  function queueReplyStream() {
    const stream = createReplyStream();
    queuedStreams.push(stream);
    return stream;
  }

  return {
    handlers: {
      "POST /chat": validateBody(streamBodySchema, ({ signal }) =>
        (queuedStreams.shift() ?? createCompleteStream()).createResponse(signal),
      ),
      "POST /chat/moderate": validateBody(ModerationRequest.strict(), () =>
        Response.json({ category: moderationCategory }),
      ),
      "POST /chat/reports": validateBody(ReportRequest.strict(), () =>
        createEmptyResponse(204),
      ),
    },
    queueReplyStream,
    queueReply(text) {
      const stream = queueReplyStream();
      stream.sendDelta(text);
      stream.sendDone();
    },
    queueInterruptedReply(partialText) {
      const stream = queueReplyStream();
      stream.sendDelta(partialText);
      stream.closeConnection();
    },
    /** Sets the classifier's result for every later request. */
    setModerationCategory: (category) => void (moderationCategory = category),
  };
}
