import pytest

from stillmere_api.media.errors import MediaError
from stillmere_api.media.validator import validate_media_directory


def test_every_invalid_entry_is_named(storage):
    storage.edit_entry(0, version=0)
    storage.edit_entry(1, durationSec=5, audioSizeBytes=7)
    (storage.directory / "artwork/dusk.v1.webp").unlink()

    with pytest.raises(MediaError) as error:
        validate_media_directory(storage.directory)

    assert error.value.problems == (
        "dawn: version: Input should be greater than or equal to 1 (got 0)",
        "noon: audioSizeBytes is 7, expected 42",
        "noon: durationSec is 5, expected 60",
        "dusk: artwork/dusk.v1.webp does not exist",
    )


def test_fewer_than_three_free_meditations_are_rejected(storage):
    storage.edit_entry(0, premium=True)

    with pytest.raises(MediaError, match="expected at least 3 free meditations, found 2"):
        validate_media_directory(storage.directory)


@pytest.mark.parametrize(
    "path", ["audio/noon.v1.flac", "artwork/noon.v1.webp", "captions/noon.v1.json"]
)
def test_corrupt_file_is_named(storage, path):
    (storage.directory / path).write_bytes(b"corrupt")

    with pytest.raises(MediaError, match=f"noon: .*{path}: "):
        validate_media_directory(storage.directory)


def test_missing_catalogue_is_reported(tmp_path):
    with pytest.raises(MediaError, match=r"catalogue\.json: No such file"):
        validate_media_directory(tmp_path)
