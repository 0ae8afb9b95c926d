"""Adds a meditation to a media directory, or replaces one with a new version."""

import re
from dataclasses import dataclass
from pathlib import Path

from stillmere_api.media.captions import check_captions
from stillmere_api.media.catalogue import (
    CATALOGUE_FILENAME,
    MIN_FREE_COUNT,
    CatalogueEntry,
    count_free_entries,
    get_kind,
    list_file_paths,
    read_catalogue,
)
from stillmere_api.media.documents import parse_document
from stillmere_api.media.errors import MediaError
from stillmere_api.media.formats import check_artwork, read_duration_sec
from stillmere_api.media.transaction import commit_catalogue, lock_catalogue
from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.common import Intention, WakeEmotion
from stillmere_api.schemas.media import Meditation, MeditationCategory

_REQUIRED_DETAILS = ("title", "description", "category")


class MeditationDetails(ApiModel):
    """The fields that an editor sets. None keeps the published value."""

    id: str
    title: str | None = None
    description: str | None = None
    category: MeditationCategory | None = None
    premium: bool | None = None
    synthetic_voice: bool | None = None
    intentions: list[Intention] | None = None
    wake_emotions: list[WakeEmotion] | None = None
    for_low_mood: bool | None = None


@dataclass(frozen=True)
class SourceFiles:
    """The files that an editor supplies. None keeps the published file."""

    audio: Path | None = None
    artwork: Path | None = None
    captions: Path | None = None


def publish_meditation(
    media_directory: Path, details: MeditationDetails, sources: SourceFiles
) -> Meditation:
    """Publish a new version, or raise MediaError and leave `media_directory` unchanged."""
    with lock_catalogue(media_directory):
        has_catalogue = (media_directory / CATALOGUE_FILENAME).exists()
        entries = read_catalogue(media_directory) if has_catalogue else []
        entry_by_id = {entry.id: entry for entry in entries}
        previous = entry_by_id.get(details.id)

        fields = _merge_details(previous, details, has_new_audio=sources.audio is not None)
        if previous:
            sources = _merge_sources(media_directory, previous, sources)
        version = _find_next_version(media_directory, details.id, previous)
        fields |= _read_file_fields(sources, details.id, version)
        entry = parse_document(CatalogueEntry, fields, details.id)

        loses_free_entry = previous is not None and not previous.premium and entry.premium
        if loses_free_entry and count_free_entries(entries) <= MIN_FREE_COUNT:
            raise MediaError(f"{entry.id}: at least {MIN_FREE_COUNT} meditations must stay free")

        entry_by_id[entry.id] = entry
        source_files = filter(None, (sources.audio, sources.artwork, sources.captions))
        source_by_path = dict(zip(list_file_paths(entry), source_files, strict=True))
        commit_catalogue(media_directory, list(entry_by_id.values()), source_by_path)
        return entry


def _merge_details(
    previous: Meditation | None, details: MeditationDetails, *, has_new_audio: bool
) -> dict[str, object]:
    fields = previous.model_dump() if previous else _create_default_fields(details)
    if has_new_audio:
        fields["syntheticVoice"] = False
    if details.category:
        fields["kind"] = get_kind(details.category)
    return fields | details.model_dump(exclude_none=True)


def _create_default_fields(details: MeditationDetails) -> dict[str, object]:
    if missing_names := [name for name in _REQUIRED_DETAILS if getattr(details, name) is None]:
        raise MediaError(f"{details.id}: a new meditation requires {', '.join(missing_names)}")
    return {"premium": True, "intentions": [], "wakeEmotions": [], "forLowMood": False}


def _merge_sources(
    media_directory: Path, previous: Meditation, sources: SourceFiles
) -> SourceFiles:
    captions = sources.captions
    # Published captions are timed to the published audio, so new audio discards them.
    if captions is None and sources.audio is None and previous.captions_path:
        captions = media_directory / previous.captions_path
    return SourceFiles(
        audio=sources.audio or media_directory / previous.audio_path,
        artwork=sources.artwork or media_directory / previous.artwork_path,
        captions=captions,
    )


def _find_next_version(media_directory: Path, entry_id: str, previous: Meditation | None) -> int:
    # Files of a withdrawn entry count too: phones may still hold its last version.
    pattern = re.compile(rf"{re.escape(entry_id)}\.v(\d+)")
    matches = (pattern.fullmatch(path.stem) for path in media_directory.glob("audio/*"))
    stored_versions = [int(match[1]) for match in matches if match]
    return max([previous.version if previous else 0, *stored_versions]) + 1


def _read_file_fields(sources: SourceFiles, entry_id: str, version: int) -> dict[str, object]:
    if sources.audio is None or sources.artwork is None:
        raise MediaError(f"{entry_id}: a new meditation requires an audio and an artwork file")
    duration_sec = read_duration_sec(sources.audio)
    check_artwork(sources.artwork)
    if sources.captions:
        check_captions(sources.captions, duration_sec)

    stem = f"{entry_id}.v{version}"
    return {
        "version": version,
        "durationSec": duration_sec,
        "audioSizeBytes": sources.audio.stat().st_size,
        "audioPath": f"audio/{stem}{sources.audio.suffix.lower()}",
        "artworkPath": f"artwork/{stem}{sources.artwork.suffix.lower()}",
        "captionsPath": f"captions/{stem}.json" if sources.captions else None,
    }
