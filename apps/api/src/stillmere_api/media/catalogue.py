"""The format of catalogue.json, which is also the body of GET /media/catalogue."""

from enum import StrEnum, auto
from pathlib import PurePosixPath
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, PositiveInt
from pydantic.alias_generators import to_camel

CATALOGUE_FILENAME = "catalogue.json"
AUDIO_TYPES = {".m4a": "audio/mp4", ".mp3": "audio/mpeg", ".flac": "audio/flac"}
ARTWORK_TYPES = {
    ".webp": "image/webp",
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
}
CAPTIONS_TYPES = {".json": "application/json"}
CONTENT_TYPES = AUDIO_TYPES | ARTWORK_TYPES | CAPTIONS_TYPES


class MeditationCategory(StrEnum):
    MORNING = auto()
    FOCUS = auto()
    UNWIND = auto()
    SLEEP = auto()
    SOUNDSCAPE = auto()


class MeditationKind(StrEnum):
    GUIDED = auto()
    AMBIENT = auto()


def create_path_validator(content_types: dict[str, str]) -> AfterValidator:
    def validate_path(value: str) -> str:
        path = PurePosixPath(value)
        if path.is_absolute() or ".." in path.parts:
            raise ValueError("path must be relative and inside the media directory")
        if path.suffix not in content_types:
            raise ValueError(f"extension must be one of {', '.join(content_types)}")
        return value

    return AfterValidator(validate_path)


class Meditation(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)

    id: str
    title: str = Field(min_length=1)
    description: str
    category: MeditationCategory
    kind: MeditationKind
    duration_sec: PositiveInt
    audio_path: Annotated[str, create_path_validator(AUDIO_TYPES)]
    audio_size_bytes: PositiveInt
    artwork_path: Annotated[str, create_path_validator(ARTWORK_TYPES)]
    captions_path: Annotated[str, create_path_validator(CAPTIONS_TYPES)] | None = None
    premium: bool
    version: PositiveInt


class Catalogue(BaseModel):
    meditations: list[Meditation]
