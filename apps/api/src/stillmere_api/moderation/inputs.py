"""Divides the text of a request into what is new, and so moderated, and what is context.

Context cannot flag by itself, so that one flag does not apply to every later message.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from stillmere_api.moderation.rules import CrisisCategory, detect_crisis
from stillmere_api.schemas.chat import ChatRequest, HistoryMessage
from stillmere_api.schemas.dreams import InterpretDreamRequest


@dataclass(frozen=True)
class ModerationInput:
    waking_texts: Sequence[str]
    dream_texts: Sequence[str] = ()
    # The remaining fields are context for the classifier.
    earlier_messages: Sequence[HistoryMessage] = ()
    earlier_dream_texts: Sequence[str] = ()
    background_texts: Sequence[str] = ()


def build_history_input(messages: Sequence[HistoryMessage]) -> ModerationInput:
    """Select the last run of user messages. An unanswered one may never have been moderated."""
    end_index = max(index for index, message in enumerate(messages) if message.role == "user") + 1
    start_index = end_index - 1
    while start_index > 0 and messages[start_index - 1].role == "user":
        start_index -= 1
    return ModerationInput(
        waking_texts=[message.text for message in messages[start_index:end_index]],
        earlier_messages=messages[:start_index],
    )


def build_chat_input(request: ChatRequest) -> ModerationInput:
    """`request.dream` comes with every turn, but is new only in the user's first one."""
    chat_input = replace(
        build_history_input(request.messages),
        background_texts=_omit_empty_texts(request.intentions_summary, *request.memory_notes),
    )
    if request.dream is None:
        return chat_input
    dream_texts = _omit_empty_texts(request.dream.title, request.dream.description)
    if any(message.role == "user" for message in chat_input.earlier_messages):
        return replace(chat_input, earlier_dream_texts=dream_texts)
    return replace(chat_input, dream_texts=dream_texts)


def build_dream_input(request: InterpretDreamRequest) -> ModerationInput:
    return ModerationInput(
        waking_texts=_omit_empty_texts(request.life_context),
        dream_texts=_omit_empty_texts(request.title, request.description, *request.tags),
        background_texts=_omit_empty_texts(
            request.intentions_summary, request.pattern_summary, *request.memory_notes
        ),
    )


def apply_rules(moderation_input: ModerationInput) -> CrisisCategory | None:
    """Run tier 1 on each new text. `self_harm` takes precedence over `violence`."""
    categories = {
        *(detect_crisis(text) for text in moderation_input.waking_texts),
        *(detect_crisis(text, is_dream_report=True) for text in moderation_input.dream_texts),
    }
    if "self_harm" in categories:
        return "self_harm"
    return "violence" if "violence" in categories else None


def _omit_empty_texts(*texts: str | None) -> list[str]:
    return [text for text in texts if text]
