import asyncio
from contextlib import aclosing

import pytest

from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.services.coalescing import coalesce_text


def create_stream(queue, interval_seconds):
    async def read_queue():
        while (item := await queue.get()) is not None:
            if isinstance(item, Exception):
                raise item
            yield item
            await asyncio.sleep(0)

    return aclosing(
        coalesce_text(
            read_queue(),
            interval_seconds=interval_seconds,
            first_timeout_seconds=60,
            idle_timeout_seconds=60,
        )
    )


async def enqueue_and_read(stream, queue, *items):
    for item in items:
        queue.put_nowait(item)
    return await asyncio.wait_for(anext(stream), 60)


async def test_first_fragment_is_not_delayed():
    queue = asyncio.Queue()

    async with create_stream(queue, interval_seconds=3600) as stream:
        assert await enqueue_and_read(stream, queue, "a") == "a"


async def test_fragments_within_an_interval_are_joined():
    queue = asyncio.Queue()

    async with create_stream(queue, interval_seconds=3600) as stream:
        await enqueue_and_read(stream, queue, "a")

        assert await enqueue_and_read(stream, queue, *"bcdefg", None) == "bcdefg"


async def test_buffer_is_flushed_without_a_further_fragment():
    queue = asyncio.Queue()

    async with create_stream(queue, interval_seconds=0.001) as stream:
        await enqueue_and_read(stream, queue, "a")

        assert await enqueue_and_read(stream, queue, "b") == "b"


async def test_buffer_is_flushed_before_an_error():
    queue = asyncio.Queue()

    async with create_stream(queue, interval_seconds=3600) as stream:
        await enqueue_and_read(stream, queue, "a")

        assert (
            await enqueue_and_read(stream, queue, "b", ApiError(ErrorCode.MODEL_INTERRUPTED)) == "b"
        )
        with pytest.raises(ApiError, match="model_interrupted"):
            await anext(stream)
