"""Read access to the published catalogue and the files that it names."""

import hashlib
import logging
import os
from dataclasses import dataclass
from pathlib import Path
from threading import Lock

from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.media.catalogue import CATALOGUE_FILENAME, list_file_paths, read_catalogue
from stillmere_api.media.errors import MediaError
from stillmere_api.media.formats import CONTENT_TYPES
from stillmere_api.schemas.media import Catalogue

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CatalogueSnapshot:
    catalogue_json: bytes
    etag: str
    file_paths: frozenset[str]


@dataclass(frozen=True)
class MediaFile:
    path: Path
    content_type: str
    stat_result: os.stat_result


class MediaLibrary:
    """Reloads catalogue.json when it changes. Its methods block on the disk."""

    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        self._lock = Lock()
        self._fingerprint: tuple[int, ...] | None = None
        self._snapshot: CatalogueSnapshot | None = None

    def get_snapshot(self) -> CatalogueSnapshot:
        """Return the last valid catalogue, so that an invalid edit causes no outage."""
        with self._lock:
            fingerprint = self._read_fingerprint()
            if fingerprint != self._fingerprint:
                self._reload_snapshot()
                self._fingerprint = fingerprint
            if self._snapshot is None:
                raise ApiError(ErrorCode.MEDIA_UNAVAILABLE)
            return self._snapshot

    def get_file(self, relative_path: str) -> MediaFile:
        if relative_path not in self.get_snapshot().file_paths:
            raise ApiError(ErrorCode.NOT_FOUND)
        path = self._media_directory / relative_path
        if not path.is_file():
            logger.error("%s names a missing file: %s", CATALOGUE_FILENAME, relative_path)
            raise ApiError(ErrorCode.NOT_FOUND)
        return MediaFile(path, CONTENT_TYPES[path.suffix], path.stat())

    def _read_fingerprint(self) -> tuple[int, ...]:
        try:
            status = (self._media_directory / CATALOGUE_FILENAME).stat()
        except OSError:
            # The reload that follows logs the cause.
            return ()
        return (status.st_ino, status.st_size, status.st_mtime_ns, status.st_ctime_ns)

    def _reload_snapshot(self) -> None:
        try:
            entries = read_catalogue(self._media_directory)
        except MediaError as error:
            logger.error("%s was not loaded: %s", CATALOGUE_FILENAME, "; ".join(error.problems))
            return
        catalogue_json = Catalogue(meditations=entries).model_dump_json().encode()
        self._snapshot = CatalogueSnapshot(
            catalogue_json=catalogue_json,
            etag=f'"{hashlib.sha256(catalogue_json).hexdigest()}"',
            file_paths=frozenset(path for entry in entries for path in list_file_paths(entry)),
        )
