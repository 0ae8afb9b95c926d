from itertools import groupby

from stillmere_api.ai.continuation import get_overlap
from stillmere_api.ai.language_model import PromptMessage
from stillmere_api.ai.prompts import companion_guidance as guidance
from stillmere_api.ai.prompts import encode_prompt_data, escape_message_text, read_prompt
from stillmere_api.schemas.chat import ChatRequest, HistoryMessage

_BASE_PROMPT = read_prompt("companion.txt")


def build_companion_prompt(request: ChatRequest) -> list[PromptMessage]:
    """Return one system message, then alternating roles that start and end with the user.

    Many chat templates reject any other order.
    """
    messages = [PromptMessage(role="system", content=_build_system_prompt(request))]
    if request.messages[0].role == "assistant":
        messages.append(PromptMessage(role="user", content=guidance.OPENING_NOTE))
    messages.extend(_convert_message(message) for message in request.messages)
    if request.is_continuation:
        # An instruction, because assistant prefill differs between model servers.
        note = guidance.CONTINUATION_NOTE.format(overlap=get_overlap(messages[-1]["content"]))
        messages.append(PromptMessage(role="user", content=note))
    return [
        PromptMessage(role=role, content="\n\n".join(message["content"] for message in group))
        for role, group in groupby(messages, key=lambda message: message["role"])
    ]


def _convert_message(message: HistoryMessage) -> PromptMessage:
    content = escape_message_text(message.text)
    if message.role == "user" and message.mood is not None:
        content += "\n" + guidance.MOOD_NOTE.format(mood=message.mood)
    return PromptMessage(role=message.role, content=content)


def _build_system_prompt(request: ChatRequest) -> str:
    # The constant section is first, so that the model server's prefix cache covers it.
    sections = [
        _BASE_PROMPT,
        "# This conversation",
        guidance.PERSPECTIVES[request.perspective],
        guidance.TIMES_OF_DAY[request.time_of_day],
        *_build_background_sections(request),
        guidance.CLOSING_REMINDER,
    ]
    return "\n\n".join(sections)


def _build_background_sections(request: ChatRequest) -> list[str]:
    background = {
        "intentions": request.intentions_summary,
        "memoryNotes": request.memory_notes,
        "dream": request.dream.model_dump() if request.dream else None,
    }
    descriptions = [
        f'- "{key}": {guidance.BACKGROUND_FIELDS[key]}'
        for key, value in background.items()
        if value
    ]
    if not descriptions:
        return []
    return [guidance.BACKGROUND, "\n".join(descriptions), encode_prompt_data(background)]
