import logging
import time
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass

from stillmere_api.ai.companion import stream_companion_reply
from stillmere_api.ai.language_model import LanguageModel, TextStream, enforce_timeout
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.logs import format_redacted_traceback
from stillmere_api.moderation.inputs import build_chat_input
from stillmere_api.moderation.templates import get_reply_template
from stillmere_api.schemas.chat import ChatRequest
from stillmere_api.schemas.chat_events import (
    AnyChatEvent,
    ChatDeltaEvent,
    ChatDoneEvent,
    ChatErrorEvent,
)
from stillmere_api.services.safety import SafetyService

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ChatService:
    language_model: LanguageModel
    safety: SafetyService
    timeout_seconds: float

    async def stream_events(self, request: ChatRequest) -> AsyncGenerator[AnyChatEvent, None]:
        """Yield deltas, then one `done` or `error`. Closing the generator cancels generation."""
        first_text_deadline = time.monotonic() + self.timeout_seconds
        try:
            category = await self.safety.moderate_input(build_chat_input(request))
            if category:
                yield ChatDeltaEvent(type="delta", text=get_reply_template(category))
            else:
                timeout_seconds = first_text_deadline - time.monotonic()
                async with aclosing(stream_companion_reply(self.language_model, request)) as reply:
                    while (text := await _read_fragment(reply, timeout_seconds)) is not None:
                        yield ChatDeltaEvent(type="delta", text=text)
                        timeout_seconds = self.timeout_seconds
        except ApiError as error:
            logger.warning("A chat stream ended with %s", error.code)
            yield ChatErrorEvent(type="error", code=error.code)
        except Exception as error:
            logger.error("A chat stream ended with %s", format_redacted_traceback(error))
            yield ChatErrorEvent(type="error", code=ErrorCode.INTERNAL_ERROR)
        else:
            yield ChatDoneEvent(type="done", flagged=category is not None)


async def _read_fragment(fragments: TextStream, timeout_seconds: float) -> str | None:
    async with enforce_timeout(timeout_seconds):
        return await anext(fragments, None)
