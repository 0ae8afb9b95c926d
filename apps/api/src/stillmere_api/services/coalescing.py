import asyncio
from contextlib import aclosing

from stillmere_api.ai.language_model import TextStream, enforce_timeout


async def coalesce_text(
    fragments: TextStream,
    *,
    interval_seconds: float,
    first_timeout_seconds: float,
    idle_timeout_seconds: float,
) -> TextStream:
    """Yield the first fragment at once, then what has accumulated at most once per interval.

    Buffered text is yielded before an error of `fragments` is raised. Closing this generator
    closes `fragments`. Raises `ApiError` with `model_timeout` if no fragment arrives in time.
    """
    buffer: list[str] = []
    has_update = asyncio.Event()

    async def read_fragments() -> None:
        async with aclosing(fragments):
            async for fragment in fragments:
                buffer.append(fragment)
                has_update.set()

    reader = asyncio.create_task(read_fragments())
    reader.add_done_callback(lambda _: has_update.set())
    timeout_seconds = first_timeout_seconds
    try:
        while buffer or not reader.done():
            if buffer:
                text = "".join(buffer)
                buffer.clear()
                yield text
                timeout_seconds = idle_timeout_seconds
                await asyncio.wait([reader], timeout=interval_seconds)
            else:
                has_update.clear()
                async with enforce_timeout(timeout_seconds):
                    await has_update.wait()
        reader.result()
    finally:
        reader.cancel()
        await asyncio.gather(reader, return_exceptions=True)
