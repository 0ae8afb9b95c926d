import asyncio
from contextlib import aclosing

import pytest

from stillmere_api.errors import ApiError
from tests.support.fakes import BLOCK_FOREVER
from tests.support.model_server import DISCONNECT, encode_chunk

LATER_CHUNKS = [encode_chunk(content=text) for text in "bcd"]


@pytest.fixture
async def stream(model_client):
    async with aclosing(model_client.stream_text([])) as stream:
        yield stream


async def send_after_first_fragment(stream, model_server, steps):
    resume_event = asyncio.Event()
    model_server.stream_steps = [encode_chunk(content="a"), resume_event, *steps, BLOCK_FOREVER]
    await anext(stream)
    resume_event.set()
    await model_server.blocked.acquire()


async def test_first_text_is_not_delayed(stream, model_server, monkeypatch):
    monkeypatch.setattr("stillmere_api.ai.completion_stream._READ_INTERVAL_SECONDS", 3600)
    empty_chunks = [encode_chunk(content=None)] * 10
    model_server.stream_steps = [*empty_chunks, encode_chunk(content="a"), BLOCK_FOREVER]

    assert await asyncio.wait_for(anext(stream), 60) == "a"


async def test_tokens_of_one_interval_are_joined(stream, model_server):
    await send_after_first_fragment(stream, model_server, LATER_CHUNKS)

    assert await anext(stream) == "bcd"


@pytest.mark.parametrize("last_step", [DISCONNECT, b"data: <html>\n\n"])
async def test_unread_tokens_precede_an_error(stream, model_server, last_step):
    await send_after_first_fragment(stream, model_server, [*LATER_CHUNKS, last_step])

    assert await anext(stream) == "bcd"
    with pytest.raises(ApiError):
        await anext(stream)
