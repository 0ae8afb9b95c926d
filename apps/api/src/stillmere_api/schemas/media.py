from enum import StrEnum, auto

from pydantic import Field

from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.common import Intention, WakeEmotion


class MeditationCategory(StrEnum):
    MORNING = auto()
    FOCUS = auto()
    UNWIND = auto()
    SLEEP = auto()
    SOUNDSCAPE = auto()


class MeditationKind(StrEnum):
    GUIDED = auto()
    AMBIENT = auto()


class Meditation(ApiModel):
    id: str
    title: str
    description: str
    category: MeditationCategory
    kind: MeditationKind
    duration_sec: int = Field(ge=1)
    audio_path: str
    audio_size_bytes: int = Field(ge=1)
    artwork_path: str
    captions_path: str | None = None
    premium: bool
    version: int = Field(ge=1)
    synthetic_voice: bool
    intentions: list[Intention]
    wake_emotions: list[WakeEmotion]
    for_low_mood: bool


class Catalogue(ApiModel):
    meditations: list[Meditation]
