"""Read access to the published catalogue and the files that it names."""

from pathlib import Path

from stillmere_api.media.catalogue import CATALOGUE_FILENAME, Catalogue


class MediaLibrary:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    def get_catalogue(self) -> Catalogue:
        source = (self._media_directory / CATALOGUE_FILENAME).read_bytes()
        return Catalogue.model_validate_json(source)
