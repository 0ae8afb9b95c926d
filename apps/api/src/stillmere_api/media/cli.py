"""`stillmere-media`, the content editor's command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from stillmere_api.media.catalogue import count_free_entries
from stillmere_api.media.errors import MediaError
from stillmere_api.media.publisher import MeditationDetails, SourceFiles, publish_meditation
from stillmere_api.media.validator import validate_media_directory
from stillmere_api.schemas.common import Intention, WakeEmotion
from stillmere_api.schemas.media import MeditationCategory

DEFAULT_MEDIA_DIRECTORY = Path("media")

MediaDirectoryOption = Annotated[
    Path,
    typer.Option(
        envvar="MEDIA_DIRECTORY", exists=True, file_okay=False, help="Holds catalogue.json."
    ),
]

app = typer.Typer(
    help="Publish and validate Stillmere's meditations.", no_args_is_help=True, add_completion=False
)


@app.command("publish")
def run_publish(
    meditation_id: Annotated[str, typer.Argument(metavar="ID", help="For example first-light.")],
    *,
    audio: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help=".m4a (AAC), .mp3 or .flac.")
    ] = None,
    artwork: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help=".webp, .png or .jpg.")
    ] = None,
    captions: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="JSON cues.")
    ] = None,
    title: str | None = None,
    description: str | None = None,
    category: Annotated[MeditationCategory | None, typer.Option(case_sensitive=False)] = None,
    premium: Annotated[
        bool | None, typer.Option("--premium/--free", help="A new meditation is premium.")
    ] = None,
    synthetic_voice: Annotated[
        bool | None, typer.Option(help="Off for new audio unless given.")
    ] = None,
    intention: Annotated[
        list[Intention] | None, typer.Option(case_sensitive=False, help="Repeatable.")
    ] = None,
    wake_emotion: Annotated[
        list[WakeEmotion] | None, typer.Option(case_sensitive=False, help="Repeatable.")
    ] = None,
    for_low_mood: bool | None = None,
    media_directory: MediaDirectoryOption = DEFAULT_MEDIA_DIRECTORY,
) -> None:
    """Add a meditation, or publish a new version of one. Omitted options keep their values."""
    details = MeditationDetails(
        id=meditation_id,
        title=title,
        description=description,
        category=category,
        premium=premium,
        synthetic_voice=synthetic_voice,
        intentions=intention,
        wake_emotions=wake_emotion,
        for_low_mood=for_low_mood,
    )
    with _exit_on_error():
        entry = publish_meditation(media_directory, details, SourceFiles(audio, artwork, captions))
    captions_status = "with captions" if entry.captions_path else "without captions"
    typer.echo(
        f"Published {entry.id} version {entry.version}: {entry.duration_sec} s, {captions_status}."
    )


@app.command("validate")
def run_validate(media_directory: MediaDirectoryOption = DEFAULT_MEDIA_DIRECTORY) -> None:
    """Check every catalogue entry and its files."""
    with _exit_on_error():
        entries = validate_media_directory(media_directory)
    typer.echo(f"{len(entries)} meditations are valid; {count_free_entries(entries)} are free.")


@contextmanager
def _exit_on_error() -> Iterator[None]:
    try:
        yield
    except (MediaError, OSError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
