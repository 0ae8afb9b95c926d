"""Sends SIGTERM to a Uvicorn process that runs the production entry point."""

import asyncio

from tests.support.api import build_chat_body, parse_events
from tests.support.model_server import encode_chunk
from tests.support.polling import wait_until

STREAM_COUNT = 3
# sse-starlette looks for the signal every 0.5 s. An earlier end would not use the grace period.
SIGNAL_DETECTION_SECONDS = 1


async def test_open_streams_finish_before_the_process_exits(
    api_server, process_client, model_server
):
    resume_event = asyncio.Event()
    model_server.stream_steps = [encode_chunk(content="Hello"), resume_event, encode_chunk("stop")]
    requests = [process_client.post("/chat", json=build_chat_body()) for _ in range(STREAM_COUNT)]
    responses = asyncio.gather(*requests)
    await wait_until(lambda: sum("stream" in body for body in model_server.bodies) == STREAM_COUNT)

    api_server.process.terminate()
    await wait_until(lambda: not api_server.is_listening())
    await asyncio.sleep(SIGNAL_DETECTION_SECONDS)
    resume_event.set()
    await asyncio.wait_for(api_server.process.wait(), 60)

    last_events = [parse_events(response)[-1] for response in await responses]
    assert last_events == [{"type": "done", "flagged": False}] * STREAM_COUNT
