import fc from "fast-check";
import { readServerSentEvents } from "../../lib/serverSentEvents";

const encodeText = (text) => new TextEncoder().encode(text);

function createBody(chunks) {
  return new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(chunk));
      controller.close();
    },
  });
}

function splitBytes(bytes, offsets) {
  const boundaries = offsets.map((offset) => offset % bytes.length).sort((a, b) => a - b);
  return [0, ...boundaries].map((start, index) => bytes.slice(start, boundaries[index]));
}

async function collectEvents(body) {
  const events = [];
  for await (const event of readServerSentEvents(body)) events.push(event);
  return events;
}

it("yields the same events for any chunk boundaries", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: "binary" }), { minLength: 1 }),
      fc.constantFrom("\n", "\r\n"),
      fc.array(fc.nat(), { maxLength: 60, size: "max" }),
      async (texts, lineEnd, offsets) => {
        const events = texts.map((text) => ({ text }));
        const source = events
          .map((event) => `data: ${JSON.stringify(event)}${lineEnd.repeat(2)}`)
          .join("");

        const received = await collectEvents(
          createBody(splitBytes(encodeText(source), offsets)),
        );

        expect(received).toEqual(events);
      },
    ),
  );
});

it.each([
  ["ignores a keep-alive comment", ": ping\r\n\r\ndata: 1\r\n\r\n", [1]],
  ["discards an unterminated last event", 'data: 1\n\ndata: {"te', [1]],
  ["does not end a line at U+2028", 'data: "a\u2028b"\n\n', ["a\u2028b"]],
])("%s", async (_title, source, expectedEvents) => {
  const events = await collectEvents(createBody([encodeText(source)]));

  expect(events).toEqual(expectedEvents);
});

it("rejects data that is not JSON without quoting it", async () => {
  const error = await collectEvents(createBody([encodeText("data: MARKER\n\n")])).catch(
    (reason) => reason,
  );

  expect(error.code).toBe("stream_interrupted");
  expect(error.message).not.toContain("MARKER");
});

it("rejects when the connection fails", async () => {
  const body = new ReadableStream({
    start: (controller) => controller.error(new TypeError("connection reset")),
  });

  await expect(collectEvents(body)).rejects.toMatchObject({ code: "stream_interrupted" });
});
