"""Tier 2 moderation: the language model classifies text in its recent context."""

from typing import Literal

from pydantic import BaseModel

from stillmere_api.ai.language_model import LanguageModel, PromptMessage
from stillmere_api.ai.prompts import encode_prompt_data, read_prompt
from stillmere_api.moderation.inputs import ModerationInput
from stillmere_api.moderation.rules import CrisisCategory

_SYSTEM_PROMPT = read_prompt("classifier.txt")
# The context is bounded because classification delays the first text of every reply.
_CONTEXT_MESSAGE_COUNT = 6
_CONTEXT_MESSAGE_LENGTH = 2000


class Classification(BaseModel):
    category: Literal["none", "self_harm", "violence"]


async def classify_input(
    language_model: LanguageModel, moderation_input: ModerationInput
) -> CrisisCategory | None:
    data = {
        "background": moderation_input.background_texts,
        "earlierDream": "\n".join(moderation_input.earlier_dream_texts),
        "earlierMessages": [
            {"role": message.role, "text": message.text[-_CONTEXT_MESSAGE_LENGTH:]}
            for message in moderation_input.earlier_messages[-_CONTEXT_MESSAGE_COUNT:]
        ],
        "dreamReport": "\n".join(moderation_input.dream_texts),
        "latestText": "\n".join(moderation_input.waking_texts),
    }
    prompt = [
        PromptMessage(role="system", content=_SYSTEM_PROMPT),
        PromptMessage(role="user", content=encode_prompt_data(data)),
    ]
    result = await language_model.generate_object(prompt, Classification, temperature=0)
    return None if result.category == "none" else result.category
