"""An all-or-nothing change to a media directory."""

import os
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from stillmere_api.media.catalogue import CATALOGUE_FILENAME
from stillmere_api.media.errors import MediaError
from stillmere_api.schemas.media import Catalogue, Meditation

LOCK_FILENAME = f"{CATALOGUE_FILENAME}.lock"


@contextmanager
def lock_catalogue(media_directory: Path) -> Iterator[None]:
    """Exclude other publishers, whose update would otherwise be overwritten."""
    lock_file = media_directory / LOCK_FILENAME
    try:
        lock_file.touch(exist_ok=False)
    except FileExistsError as error:
        raise MediaError(f"{lock_file} exists; delete it if no other publish is running") from error
    try:
        yield
    finally:
        lock_file.unlink()


def commit_catalogue(
    media_directory: Path, entries: list[Meditation], source_by_path: dict[str, Path]
) -> None:
    """Copy the new files, then replace the catalogue atomically. A failure removes the copies."""
    catalogue_json = Catalogue(meditations=entries).model_dump_json(indent=2, exclude_none=True)
    partial_file = media_directory / f"{CATALOGUE_FILENAME}.part"
    partial_file.unlink(missing_ok=True)
    with ExitStack() as rollback:
        for relative_path, source_file in source_by_path.items():
            _write_file(media_directory / relative_path, source_file.read_bytes(), rollback)
        _write_file(partial_file, f"{catalogue_json}\n".encode(), rollback)
        partial_file.replace(media_directory / CATALOGUE_FILENAME)
        rollback.pop_all()


def _write_file(path: Path, content: bytes, rollback: ExitStack) -> None:
    path.parent.mkdir(exist_ok=True)
    with path.open("xb") as stream:
        rollback.callback(path.unlink)
        stream.write(content)
        stream.flush()
        os.fsync(stream.fileno())
