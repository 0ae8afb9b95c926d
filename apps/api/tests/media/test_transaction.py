import errno
import os
from unittest.mock import Mock

import pytest

from stillmere_api.media.errors import MediaError
from stillmere_api.media.transaction import lock_catalogue


@pytest.mark.parametrize("successful_write_count", range(4))
def test_full_disk_leaves_the_directory_unchanged(storage, monkeypatch, successful_write_count):
    expected_files = storage.read_files()
    results = [None] * successful_write_count + [OSError(errno.ENOSPC, "No space left on device")]
    monkeypatch.setattr(os, "fsync", Mock(side_effect=results))

    with pytest.raises(OSError, match="No space left"):
        storage.update_meditation("dawn", title="Daybreak")

    assert storage.read_files() == expected_files


def test_concurrent_publish_is_rejected(storage):
    with lock_catalogue(storage.directory), pytest.raises(MediaError, match="lock exists"):
        storage.add_meditation("night")


def test_existing_file_is_never_overwritten(storage):
    (storage.directory / "artwork/dawn.v2.webp").write_bytes(b"copied by an editor")
    expected_files = storage.read_files()

    with pytest.raises(FileExistsError):
        storage.update_meditation("dawn", title="Daybreak")

    assert storage.read_files() == expected_files


def test_partial_catalogue_of_a_killed_publish_is_discarded(storage):
    partial_file = storage.directory / "catalogue.json.part"
    partial_file.write_text('{"medita')

    storage.add_meditation("night")

    assert not partial_file.exists()
