"""Reads a streamed completion: the first text at once, then one batch of tokens per interval."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass

import aiohttp

from stillmere_api.ai.completion_payloads import parse_choice
from stillmere_api.ai.language_model import TextStream
from stillmere_api.errors import ApiError, ErrorCode

_READ_INTERVAL_SECONDS = 0.1
_MAX_LINE_BYTES = 1_000_000


@dataclass(frozen=True)
class _Batch:
    text: str
    is_final: bool = False
    error_code: ErrorCode | None = None


async def read_text_stream(response: aiohttp.ClientResponse) -> TextStream:
    """The text that precedes an error is yielded before the error is raised."""
    partial_line = b""
    async for chunk in response.content.iter_any():
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        batch = _parse_lines(lines)
        if batch.is_final:
            if batch.text:
                yield batch.text
            if batch.error_code:
                raise ApiError(batch.error_code)
            return
        if batch.text:
            async with _pause_reading(response):
                yield batch.text
        if len(partial_line) > _MAX_LINE_BYTES:
            break
    raise ApiError(ErrorCode.MODEL_INTERRUPTED)


def _parse_lines(lines: Iterable[bytes]) -> _Batch:
    text = ""
    for line in lines:
        field, _, payload = line.partition(b":")
        if field != b"data":
            continue
        if payload.strip() == b"[DONE]":
            return _Batch(text, is_final=True, error_code=ErrorCode.MODEL_INTERRUPTED)
        try:
            choice = parse_choice(payload)
        except ApiError as error:
            return _Batch(text, is_final=True, error_code=error.code)
        text += choice.message.content or ""
        if choice.finish_reason == "stop":
            return _Batch(text, is_final=True)
    return _Batch(text)


@asynccontextmanager
async def _pause_reading(response: aiohttp.ClientResponse) -> AsyncIterator[None]:
    """Leave new tokens in the socket's buffer during the block, and for one interval after it.

    A socket read and an SSE event for every token would be most of a reply's CPU time.
    """
    transport = response.connection.transport if response.connection else None
    if transport:
        transport.pause_reading()
    yield
    await asyncio.sleep(_READ_INTERVAL_SECONDS)
    if transport and not transport.is_closing():
        transport.resume_reading()
