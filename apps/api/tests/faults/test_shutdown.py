"""Sends SIGTERM to a Uvicorn process that runs the production entry point."""

import asyncio

import httpx
import pytest

from benchmarks.servers import run_server
from tests.support.api import build_chat_body, parse_events
from tests.support.model_server import encode_chunk
from tests.support.polling import wait_until

STREAM_COUNT = 3
# sse-starlette looks for the signal every 0.5 s. An earlier end would not use the grace period.
SIGNAL_DETECTION_SECONDS = 1


@pytest.fixture
def settings_overrides(model_listener):
    return {"llm_base_url": str(model_listener.make_url("/v1"))}


@pytest.fixture
async def server(settings_values):
    variables = {name.upper(): str(value) for name, value in settings_values.items()}
    async with run_server("stillmere_api.main:app", variables) as server:
        yield server


@pytest.fixture
async def server_client(server, auth_headers):
    async with httpx.AsyncClient(
        base_url=server.url, headers=auth_headers, timeout=60, trust_env=False
    ) as client:
        yield client


async def test_open_streams_finish_before_the_process_exits(server, server_client, model_server):
    resume_event = asyncio.Event()
    model_server.stream_steps = [encode_chunk(content="Hello"), resume_event, encode_chunk("stop")]
    requests = [server_client.post("/chat", json=build_chat_body()) for _ in range(STREAM_COUNT)]
    responses = asyncio.gather(*requests)
    await wait_until(lambda: sum("stream" in body for body in model_server.bodies) == STREAM_COUNT)

    server.process.terminate()
    await wait_until(lambda: not server.is_listening())
    await asyncio.sleep(SIGNAL_DETECTION_SECONDS)
    resume_event.set()
    await asyncio.wait_for(server.process.wait(), 60)

    last_events = [parse_events(response)[-1] for response in await responses]
    assert last_events == [{"type": "done", "flagged": False}] * STREAM_COUNT
