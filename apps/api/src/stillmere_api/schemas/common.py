"""Values that more than one resource uses."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints


class Intention(StrEnum):
    CALM = auto()
    SLEEP = auto()
    FOCUS = auto()
    SELF_UNDERSTANDING = auto()


class WakeEmotion(StrEnum):
    CALM = auto()
    JOY = auto()
    FEAR = auto()
    SADNESS = auto()
    CONFUSION = auto()
    ANGER = auto()
    NEUTRAL = auto()


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
NonBlankText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]

IntentionsSummary = Annotated[TrimmedText, Field(max_length=500)]
MemoryNotes = Annotated[
    list[Annotated[NonBlankText, Field(max_length=200)]],
    Field(max_length=20, description="Notes that the user saved. The model reads them as data."),
]
