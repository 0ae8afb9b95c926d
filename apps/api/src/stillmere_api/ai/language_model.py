import asyncio
from collections.abc import AsyncGenerator, AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Literal, Protocol, TypedDict, TypeVar

from pydantic import BaseModel

from stillmere_api.errors import ApiError, ErrorCode

TextStream = AsyncGenerator[str, None]
OutputT = TypeVar("OutputT", bound=BaseModel)


class PromptMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModel(Protocol):
    """Failures are `ApiError`s with a `model_*` code. Callers set the timeout."""

    def stream_text(self, messages: Sequence[PromptMessage]) -> TextStream:
        """Yield the reply's non-empty fragments. Closing the generator cancels generation."""

    async def generate_object(
        self, messages: Sequence[PromptMessage], output_type: type[OutputT], *, temperature: float
    ) -> OutputT:
        """Return a reply that is constrained to, and validated by, `output_type`."""

    async def aclose(self) -> None: ...


@asynccontextmanager
async def enforce_timeout(timeout_seconds: float) -> AsyncIterator[None]:
    """Cancel the block after `timeout_seconds`, and raise `ApiError` with `model_timeout`."""
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError:
        raise ApiError(ErrorCode.MODEL_TIMEOUT) from None
