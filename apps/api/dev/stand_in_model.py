"""A deterministic `LanguageModel` for trying the app without a model server."""

import asyncio
import re
from collections.abc import Sequence
from dataclasses import dataclass

from dev.stand_in_interpretation import compose_interpretation
from dev.stand_in_reply import compose_reply
from stillmere_api.ai.language_model import OutputT, PromptMessage, TextStream
from stillmere_api.moderation.classifier import Classification


@dataclass(frozen=True)
class StandInModel:
    word_delay_seconds: float = 0.04

    async def stream_text(self, messages: Sequence[PromptMessage]) -> TextStream:
        for word in re.findall(r"\s*\S+", compose_reply(messages)):
            await asyncio.sleep(self.word_delay_seconds)
            yield word

    async def generate_object(
        self, messages: Sequence[PromptMessage], output_type: type[OutputT], **_: float
    ) -> OutputT:
        # The stand-in flags nothing, so only the rules moderate.
        if output_type is Classification:
            return output_type.model_validate({"category": "none"})
        await asyncio.sleep(self.word_delay_seconds * 25)
        return output_type.model_validate(compose_interpretation(messages[-1]["content"]))

    async def aclose(self) -> None:
        """The stand-in holds no resources."""
