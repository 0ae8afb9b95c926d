"""Reads a streamed completion: the first text at once, then one batch of tokens per interval.

A socket read and an SSE event for every token would be most of a reply's CPU time.
"""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass

import aiohttp

from stillmere_api.ai.completion_payloads import parse_choice
from stillmere_api.ai.language_model import TextStream
from stillmere_api.errors import ApiError, ErrorCode

_BATCH_INTERVAL_SECONDS = 0.15
_MAX_LINE_BYTES = 1_000_000


@dataclass(frozen=True)
class _Batch:
    text: str
    is_complete: bool = False
    error_code: ErrorCode | None = None


async def read_text_stream(response: aiohttp.ClientResponse) -> TextStream:
    """The text that was read before an error is yielded before the error is raised."""
    partial_line = b""
    async for chunk in response.content.iter_any():
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        batch = _parse_lines(lines)
        if batch.text:
            yield batch.text
        if batch.is_complete:
            return
        if batch.error_code:
            raise ApiError(batch.error_code)
        if len(partial_line) > _MAX_LINE_BYTES:
            break
        if batch.text:
            await _wait_for_next_batch(response)
    raise ApiError(ErrorCode.MODEL_INTERRUPTED)


def _parse_lines(lines: Iterable[bytes]) -> _Batch:
    text = ""
    for line in lines:
        field, _, payload = line.partition(b":")
        if field != b"data":
            continue
        if payload.strip() == b"[DONE]":
            return _Batch(text, error_code=ErrorCode.MODEL_INTERRUPTED)
        try:
            choice = parse_choice(payload)
        except ApiError as error:
            return _Batch(text, error_code=error.code)
        text += choice.message.content or ""
        if choice.finish_reason == "stop":
            return _Batch(text, is_complete=True)
    return _Batch(text)


async def _wait_for_next_batch(response: aiohttp.ClientResponse) -> None:
    """Let tokens collect in the socket's buffer or, over TLS, in aiohttp's."""
    transport = response.connection.transport if response.connection else None
    # uvloop discards the unread data of a paused TLS transport when the peer closes it.
    if transport is None or response.url.scheme == "https":
        await asyncio.sleep(_BATCH_INTERVAL_SECONDS)
        return
    transport.pause_reading()
    await asyncio.sleep(_BATCH_INTERVAL_SECONDS)
    transport.resume_reading()
