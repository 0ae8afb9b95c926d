"""Reads the details of the library's meditations, and their scripts."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field

from content.script import Sentence, parse_script
from stillmere_api.media.publisher import MeditationDetails
from stillmere_api.schemas.media import MeditationCategory

_CONTENT_DIRECTORY = Path(__file__).parent
MEDIA_DIRECTORY = _CONTENT_DIRECTORY.parent / "media"


class Narration(BaseModel):
    model_config = ConfigDict(extra="forbid")

    minutes: int
    # MIDI note that tunes the background chord and the bell.
    root_note: int
    soundscape_id: str | None = None


class ManifestEntry(MeditationDetails):
    model_config = ConfigDict(extra="forbid")

    narration: Narration | None = Field(default=None, exclude=True)


def read_manifest() -> list[ManifestEntry]:
    entries = []
    for category in MeditationCategory:
        source = (_CONTENT_DIRECTORY / "details" / f"{category}.toml").read_text("utf-8")
        entries += [
            ManifestEntry(
                id=entry_id, category=category, synthetic_voice="narration" in fields, **fields
            )
            for entry_id, fields in tomllib.loads(source).items()
        ]
    return entries


def read_script(meditation_id: str) -> list[Sentence]:
    script_file = _CONTENT_DIRECTORY / "scripts" / f"{meditation_id}.txt"
    return parse_script(script_file.read_text("utf-8"))
