"""Renders meditations and publishes them: `python -m content.render ID...`."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from content.ambient import render_ambient
from content.guided import render_guided
from content.manifest import MEDIA_DIRECTORY, ManifestEntry, read_manifest
from stillmere_api.media.publisher import SourceFiles, publish_meditation
from stillmere_api.schemas.media import MeditationCategory


def render_meditations(
    meditation_ids: Annotated[list[str], typer.Argument(metavar="ID...")],
    media_directory: Annotated[Path, typer.Option(exists=True)] = MEDIA_DIRECTORY,
    artwork_directory: Annotated[
        Path | None, typer.Option(exists=True, help="Holds ID.webp. Default: the published cover.")
    ] = None,
    cache_directory: Annotated[
        Path | None, typer.Option(exists=True, help="Keeps synthesized sentences between runs.")
    ] = None,
) -> None:
    """Render each meditation and publish it as a new version."""
    entry_by_id = {entry.id: entry for entry in read_manifest()}
    if unknown_ids := sorted(set(meditation_ids) - entry_by_id.keys()):
        raise typer.BadParameter(f"not in content/details: {', '.join(unknown_ids)}")

    for meditation_id in meditation_ids:
        entry = entry_by_id[meditation_id]
        artwork = artwork_directory / f"{entry.id}.webp" if artwork_directory else None
        with TemporaryDirectory() as directory_name:
            output_directory = Path(directory_name)
            audio, captions = _render_entry(
                entry, output_directory, cache_directory or output_directory
            )
            sources = SourceFiles(audio, artwork, captions)
            print(publish_meditation(media_directory, entry, sources).audio_path, flush=True)


def _render_entry(
    entry: ManifestEntry, output_directory: Path, cache_directory: Path
) -> tuple[Path, Path | None]:
    if entry.narration is None:
        return render_ambient(entry.id, output_directory), None
    is_sleep = entry.category is MeditationCategory.SLEEP
    return render_guided(
        entry.id, entry.narration, output_directory, cache_directory, is_sleep=is_sleep
    )


if __name__ == "__main__":
    typer.run(render_meditations)
