import asyncio
import json

from aiohttp import web

from tests.support.fakes import BLOCK_FOREVER

DONE = b"data: [DONE]\n\n"
DISCONNECT = object()
END_AND_DISCONNECT = object()


def encode_event(payload):
    return b"data: " + json.dumps(payload, ensure_ascii=False).encode() + b"\n\n"


def encode_chunk(finish_reason=None, **delta):
    return encode_event({"choices": [{"delta": delta, "finish_reason": finish_reason}]})


def encode_completion(content, finish_reason="stop"):
    choice = {"message": {"content": content}, "finish_reason": finish_reason}
    return json.dumps({"choices": [choice]}).encode()


class ModelServer:
    """A scripted chat-completions endpoint. An `asyncio.Event` step pauses the stream."""

    def __init__(self):
        self.status = 200
        self.stream_steps = [encode_chunk(content="Hello"), encode_chunk("stop"), DONE]
        self.completion = encode_completion('{"category": "none"}')
        self.requests = []
        self.bodies = []
        self.blocked = asyncio.Semaphore(0)
        self.disconnected = asyncio.Event()

    async def handle_request(self, request):
        body = await request.json()
        self.requests.append(request)
        self.bodies.append(body)
        if self.completion is BLOCK_FOREVER:
            await self._wait_for_disconnect()
        if self.status != 200 or not body.get("stream"):
            return web.Response(status=self.status, body=self.completion)
        response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
        await response.prepare(request)
        for step in self.stream_steps:
            if step is DISCONNECT:
                request.transport.close()
            elif step is END_AND_DISCONNECT:
                await response.write_eof()
                request.transport.abort()
            elif step is BLOCK_FOREVER:
                await self._wait_for_disconnect()
            elif isinstance(step, asyncio.Event):
                await step.wait()
            else:
                await response.write(step)
                await asyncio.sleep(0)
        return response

    async def _wait_for_disconnect(self):
        self.blocked.release()
        try:
            await asyncio.Future()
        finally:
            self.disconnected.set()
