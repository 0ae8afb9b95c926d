"""Selects the text of a request that is moderated."""

from collections.abc import Sequence
from dataclasses import dataclass

from stillmere_api.moderation.rules import CrisisCategory, detect_crisis
from stillmere_api.schemas.chat import HistoryMessage
from stillmere_api.schemas.dreams import InterpretDreamRequest


@dataclass(frozen=True)
class ModerationInput:
    waking_texts: Sequence[str]
    dream_texts: Sequence[str] = ()
    earlier_messages: Sequence[HistoryMessage] = ()
    is_about_dream: bool = False


def build_chat_input(
    messages: Sequence[HistoryMessage], *, is_about_dream: bool = False
) -> ModerationInput:
    """Select the last run of user messages. An unanswered one may never have been moderated.

    Answered messages are only context, so that one flag does not apply to every later message.
    """
    end = max(index for index, message in enumerate(messages) if message.role == "user") + 1
    start = end - 1
    while start > 0 and messages[start - 1].role == "user":
        start -= 1
    return ModerationInput(
        waking_texts=[message.text for message in messages[start:end]],
        earlier_messages=messages[:start],
        is_about_dream=is_about_dream,
    )


def build_dream_input(request: InterpretDreamRequest) -> ModerationInput:
    return ModerationInput(
        waking_texts=[request.life_context] if request.life_context else [],
        dream_texts=[request.title, request.description, *request.tags],
    )


def apply_rules(moderation_input: ModerationInput) -> CrisisCategory | None:
    """Run tier 1 on each text. `self_harm` takes precedence over `violence`."""
    categories = {
        *(detect_crisis(text) for text in moderation_input.waking_texts),
        *(detect_crisis(text, is_dream_report=True) for text in moderation_input.dream_texts),
    }
    if "self_harm" in categories:
        return "self_harm"
    return "violence" if "violence" in categories else None
