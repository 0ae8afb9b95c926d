from contextlib import aclosing

from stillmere_api.ai.companion_prompt import build_companion_prompt
from stillmere_api.ai.continuation import remove_overlap
from stillmere_api.ai.language_model import LanguageModel, TextStream
from stillmere_api.ai.prompts import escape_message_text
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.schemas.chat import ChatRequest


def stream_companion_reply(language_model: LanguageModel, request: ChatRequest) -> TextStream:
    """Stream a new reply, or the text to append to a partial one. This does not moderate."""
    fragments = language_model.stream_text(build_companion_prompt(request))
    if request.is_continuation:
        return remove_overlap(escape_message_text(request.messages[-1].text), fragments)
    return _require_text(fragments)


async def _require_text(fragments: TextStream) -> TextStream:
    """Drop leading whitespace, and fail if nothing else follows."""
    has_text = False
    async with aclosing(fragments):
        async for fragment in fragments:
            text = fragment if has_text else fragment.lstrip()
            if text:
                has_text = True
                yield text
    if not has_text:
        raise ApiError(ErrorCode.MODEL_OUTPUT_INVALID)
