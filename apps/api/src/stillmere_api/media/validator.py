"""Checks a media directory against its catalogue."""

from pathlib import Path

from stillmere_api.media.captions import check_captions
from stillmere_api.media.catalogue import (
    CATALOGUE_FILENAME,
    MIN_FREE_COUNT,
    count_free_entries,
    list_file_paths,
    parse_catalogue,
)
from stillmere_api.media.errors import MediaError
from stillmere_api.media.formats import check_artwork, read_duration_sec
from stillmere_api.schemas.media import Meditation


def validate_media_directory(media_directory: Path) -> list[Meditation]:
    """Return the entries, or raise a MediaError that names every invalid one."""
    catalogue = parse_catalogue(media_directory)
    problems = list(catalogue.problems)
    for entry in catalogue.entries:
        problems += [
            f"{entry.id}: {problem}" for problem in _find_file_problems(media_directory, entry)
        ]

    # An entry that did not parse may be free, so the count is only known without such entries.
    free_count = count_free_entries(catalogue.entries)
    if not catalogue.problems and free_count < MIN_FREE_COUNT:
        problems.append(
            f"{CATALOGUE_FILENAME}: expected at least {MIN_FREE_COUNT} free meditations, "
            f"found {free_count}"
        )
    if problems:
        raise MediaError(*problems)
    return catalogue.entries


def _find_file_problems(media_directory: Path, entry: Meditation) -> list[str]:
    problems = [
        f"{path} does not exist"
        for path in list_file_paths(entry)
        if not (media_directory / path).is_file()
    ]
    if problems:
        return problems

    audio_file = media_directory / entry.audio_path
    size_bytes = audio_file.stat().st_size
    if size_bytes != entry.audio_size_bytes:
        problems.append(f"audioSizeBytes is {entry.audio_size_bytes}, expected {size_bytes}")
    try:
        duration_sec = read_duration_sec(audio_file)
        if duration_sec != entry.duration_sec:
            problems.append(f"durationSec is {entry.duration_sec}, expected {duration_sec}")
        check_artwork(media_directory / entry.artwork_path)
        if entry.captions_path:
            check_captions(media_directory / entry.captions_path, duration_sec)
    except MediaError as error:
        problems += error.problems
    return problems
