import asyncio
from contextlib import aclosing
from types import SimpleNamespace

import pytest

from tests.support.fakes import BLOCK_FOREVER
from tests.support.model_server import DISCONNECT, encode_chunk


@pytest.fixture
async def stream(model_client):
    async with aclosing(model_client.stream_text([])) as stream:
        yield stream


async def read_second_fragment(stream, model_server, steps):
    """The server runs `steps` after the first fragment is read."""
    resume_event = asyncio.Event()
    model_server.stream_steps = [encode_chunk(content="a"), resume_event, *steps, BLOCK_FOREVER]
    await anext(stream)
    resume_event.set()
    return await anext(stream)


async def test_first_text_is_not_delayed(stream, model_server, monkeypatch):
    monkeypatch.setattr("stillmere_api.ai.completion_stream._BATCH_INTERVAL_SECONDS", 3600)
    empty_chunks = [encode_chunk(content=None)] * 10
    model_server.stream_steps = [*empty_chunks, encode_chunk(content="a"), BLOCK_FOREVER]

    assert await asyncio.wait_for(anext(stream), 60) == "a"


async def test_tokens_of_one_interval_are_joined(stream, model_server, monkeypatch):
    # The interval ends when the server has sent every chunk, however long that takes.
    fake_asyncio = SimpleNamespace(sleep=lambda _: model_server.blocked.acquire())
    monkeypatch.setattr("stillmere_api.ai.completion_stream.asyncio", fake_asyncio)
    chunks = [encode_chunk(content=text) for text in "bcdefg"]

    assert await read_second_fragment(stream, model_server, chunks) == "bcdefg"


@pytest.mark.parametrize(
    "steps",
    [[encode_chunk(content="b"), DISCONNECT], [encode_chunk(content="b") + b"data: <html>\n\n"]],
    ids=["disconnect", "invalid_chunk"],
)
async def test_text_in_the_same_interval_as_an_error_is_kept(stream, model_server, steps):
    assert await read_second_fragment(stream, model_server, steps) == "b"


async def test_cancellation_between_batches_disconnects(stream, model_server):
    model_server.stream_steps = [encode_chunk(content="a"), BLOCK_FOREVER]
    await anext(stream)
    await model_server.blocked.acquire()
    next_fragment = asyncio.create_task(anext(stream))
    await asyncio.sleep(0)

    next_fragment.cancel()

    assert await asyncio.wait_for(model_server.disconnected.wait(), 60)
