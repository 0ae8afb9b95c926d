import logging
import time
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass

from stillmere_api.ai.companion import stream_companion_reply
from stillmere_api.ai.language_model import LanguageModel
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
from stillmere_api.services.coalescing import coalesce_text
from stillmere_api.services.safety import SafetyService

# Sending events is the largest CPU cost of a reply, and each one is a render on the phone.
_DELTA_INTERVAL_SECONDS = 0.1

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
                reply = coalesce_text(
                    stream_companion_reply(self.language_model, request),
                    interval_seconds=_DELTA_INTERVAL_SECONDS,
                    first_timeout_seconds=first_text_deadline - time.monotonic(),
                    idle_timeout_seconds=self.timeout_seconds,
                )
                async with aclosing(reply):
                    async for text in reply:
                        yield ChatDeltaEvent(type="delta", text=text)
        except ApiError as error:
            logger.warning("A chat stream ended with %s", error.code)
            yield ChatErrorEvent(type="error", code=error.code)
        except Exception as error:
            logger.error("A chat stream ended with %s", format_redacted_traceback(error))
            yield ChatErrorEvent(type="error", code=ErrorCode.INTERNAL_ERROR)
        else:
            yield ChatDoneEvent(type="done", flagged=category is not None)
