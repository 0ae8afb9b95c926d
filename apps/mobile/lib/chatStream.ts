import type { ChatRequest } from "@stillmere/shared/api";
import { ChatEvent } from "@stillmere/shared/schemas";
import type { HttpTransport } from "../adapters/httpTransport";
import { RequestError } from "../domain/requestError";
import { parseErrorResponse, parseResponse } from "./apiResponse";
import { readServerSentEvents } from "./serverSentEvents";

/** The server's model timeout is 30 s. The margin lets its error arrive first. */
export const MODEL_TIMEOUT_MS = 32_000;

interface ChatStreamOptions {
  url: string;
  headers: Record<string, string>;
  body: ChatRequest;
  signal: AbortSignal;
  onDelta: (text: string) => void;
}

export interface ChatStreamResult {
  flagged: boolean;
}

/** Streams a reply into `onDelta`. Rejects unless the stream ends with a "done" event. */
export async function readChatStream(
  http: HttpTransport,
  options: ChatStreamOptions,
): Promise<ChatStreamResult> {
  const connection = new AbortController();
  const closeConnection = (): void => connection.abort();
  const signal = AbortSignal.any([options.signal, connection.signal]);
  let idleTimer = setTimeout(closeConnection, MODEL_TIMEOUT_MS);

  try {
    const body = await openEventStream(http, { ...options, signal });
    for await (const data of readServerSentEvents(body)) {
      const event = parseResponse(ChatEvent, data);
      if (event.type === "error") throw new RequestError(event.code);
      if (event.type === "done") return { flagged: event.flagged };
      options.onDelta(event.text);
      clearTimeout(idleTimer);
      idleTimer = setTimeout(closeConnection, MODEL_TIMEOUT_MS);
    }
    throw new RequestError("stream_interrupted");
  } catch (error) {
    if (options.signal.aborted) throw new RequestError("cancelled");
    if (connection.signal.aborted) throw new RequestError("timeout");
    throw error;
  } finally {
    clearTimeout(idleTimer);
    closeConnection();
  }
}

async function openEventStream(
  http: HttpTransport,
  { url, headers, body, signal }: ChatStreamOptions,
): Promise<ReadableStream<Uint8Array>> {
  const response = await http
    .fetchStream(url, {
      method: "POST",
      headers: {
        ...headers,
        Accept: "text/event-stream",
        "Content-Type": "application/json",
      },
      body: JSON.stringify(body),
      signal,
    })
    .catch(() => {
      throw new RequestError("offline");
    });

  const isEventStream = response.headers
    .get("content-type")
    ?.startsWith("text/event-stream");
  if (response.ok && isEventStream && response.body) return response.body;

  const errorBody: unknown = await response.json().catch(() => null);
  throw parseErrorResponse(
    response.status,
    errorBody,
    response.headers.get("retry-after"),
  );
}
