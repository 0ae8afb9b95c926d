from typing import Annotated, Literal

from pydantic import Field

from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.common import (
    IntentionsSummary,
    MemoryNotes,
    NonBlankText,
    TrimmedText,
    WakeEmotion,
)


class DreamContext(ApiModel):
    title: TrimmedText = Field(max_length=80)
    description: TrimmedText = Field(min_length=20, max_length=5000)
    wake_emotion: WakeEmotion


class InterpretDreamRequest(DreamContext):
    recurring: bool
    tags: list[Annotated[NonBlankText, Field(max_length=30)]] = Field(max_length=10)
    life_context: TrimmedText | None = Field(
        default=None, max_length=1000, description="What is going on in the user's waking life."
    )
    intentions_summary: IntentionsSummary | None = None
    pattern_summary: TrimmedText | None = Field(
        default=None,
        max_length=600,
        description="Recent moods, waking emotions and symbols, computed on the phone.",
    )
    memory_notes: MemoryNotes = Field(default_factory=list)


class DreamSymbol(ApiModel):
    symbol: NonBlankText = Field(max_length=40)
    reflection: NonBlankText = Field(max_length=600)


# This is also the model's output schema, and llama.cpp rejects a maxLength of 2,000 or more.
class DreamInterpretation(ApiModel):
    symbols: list[DreamSymbol] = Field(min_length=1, max_length=5)
    themes: list[Annotated[NonBlankText, Field(max_length=120)]] = Field(min_length=1, max_length=5)
    waking_links: NonBlankText = Field(max_length=1000)
    questions: list[Annotated[NonBlankText, Field(max_length=240)]] = Field(
        min_length=1, max_length=4
    )


class FlaggedDream(ApiModel):
    flagged: Literal[True]
