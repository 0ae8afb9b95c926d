"""The rules of catalogue.json, shared by the server, the publisher and the validator."""

from collections import Counter
from dataclasses import dataclass
from pathlib import Path, PurePosixPath
from typing import Annotated, Self

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from stillmere_api.media.documents import parse_document, read_json_file
from stillmere_api.media.errors import MediaError
from stillmere_api.media.formats import ARTWORK_TYPES, AUDIO_TYPES, CAPTIONS_TYPES
from stillmere_api.schemas.common import NonBlankText
from stillmere_api.schemas.media import Meditation, MeditationCategory, MeditationKind

CATALOGUE_FILENAME = "catalogue.json"
MIN_FREE_COUNT = 3


def get_kind(category: MeditationCategory) -> MeditationKind:
    is_soundscape = category is MeditationCategory.SOUNDSCAPE
    return MeditationKind.AMBIENT if is_soundscape else MeditationKind.GUIDED


def _create_path_validator(content_types: dict[str, str]) -> AfterValidator:
    def validate_path(value: str) -> str:
        path = PurePosixPath(value)
        if path.is_absolute() or ".." in path.parts or "\\" in value or ":" in value:
            raise ValueError("path must be relative, inside the media directory and use '/'")
        if not value.isprintable():
            raise ValueError("path must not contain control characters")
        if path.suffix not in content_types:
            raise ValueError(f"extension must be one of {', '.join(content_types)}")
        return value

    return AfterValidator(validate_path)


class CatalogueEntry(Meditation):
    """A Meditation with the constraints that stored, hand-edited data must meet."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    id: str = Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=60)
    title: Annotated[NonBlankText, Field(max_length=60)]
    description: Annotated[NonBlankText, Field(max_length=240)]
    audio_path: Annotated[str, _create_path_validator(AUDIO_TYPES)]
    artwork_path: Annotated[str, _create_path_validator(ARTWORK_TYPES)]
    captions_path: Annotated[str, _create_path_validator(CAPTIONS_TYPES)] | None = None

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if self.kind is not get_kind(self.category):
            raise ValueError(f"category {self.category} requires kind {get_kind(self.category)}")
        if self.kind is MeditationKind.AMBIENT and self.audio_path.endswith(".mp3"):
            raise ValueError("kind ambient requires .m4a or .flac, because MP3 loops with a gap")
        return self


@dataclass(frozen=True)
class ParsedCatalogue:
    entries: list[Meditation]
    problems: list[str]


def parse_catalogue(media_directory: Path) -> ParsedCatalogue:
    """Return the valid entries and the problems of the others.

    Raises MediaError if the file as a whole is unreadable.
    """
    catalogue_file = media_directory / CATALOGUE_FILENAME
    match read_json_file(catalogue_file):
        case {"meditations": list(documents), **other_keys} if not other_keys:
            return _parse_entries(documents)
        case _:
            raise MediaError(f'{catalogue_file}: expected exactly {{"meditations": [...]}}')


def read_catalogue(media_directory: Path) -> list[Meditation]:
    """Return every entry, or raise MediaError if any is invalid."""
    catalogue = parse_catalogue(media_directory)
    if catalogue.problems:
        raise MediaError(*catalogue.problems)
    return catalogue.entries


def list_file_paths(entry: Meditation) -> list[str]:
    return [path for path in (entry.audio_path, entry.artwork_path, entry.captions_path) if path]


def count_free_entries(entries: list[Meditation]) -> int:
    return sum(not entry.premium for entry in entries)


def _parse_entries(documents: list[object]) -> ParsedCatalogue:
    entries: list[Meditation] = []
    problems: list[str] = []
    for index, document in enumerate(documents):
        entry_id = document.get("id") if isinstance(document, dict) else None
        label = str(entry_id or f"meditations[{index}]")
        try:
            entries.append(parse_document(CatalogueEntry, document, label))
        except MediaError as error:
            problems += error.problems

    for entry_id, count in Counter(entry.id for entry in entries).items():
        if count > 1:
            problems.append(f"{entry_id}: id is used by {count} entries")
    return ParsedCatalogue(entries, problems)
