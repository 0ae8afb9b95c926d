import pytest

from stillmere_api.media.library import MediaLibrary


@pytest.fixture
def library(storage):
    library = MediaLibrary(storage.directory)
    library.get_snapshot()
    return library


def test_unchanged_catalogue_is_not_reloaded(library):
    assert library.get_snapshot() is library.get_snapshot()


def test_invalid_edit_keeps_the_last_valid_catalogue(storage, library):
    expected_snapshot = library.get_snapshot()

    storage.catalogue_file.write_text('{"meditations": [')

    assert library.get_snapshot() == expected_snapshot


def test_invalid_edit_is_logged_once(storage, library, caplog):
    storage.edit_entry(0, id="noon")

    library.get_snapshot()
    library.get_snapshot()

    assert caplog.messages == ["catalogue.json was not loaded: noon: id is used by 2 entries"]


def test_corrected_edit_is_loaded(storage, library):
    storage.edit_entry(0, title="")
    library.get_snapshot()

    storage.edit_entry(0, title="Daybreak")

    assert b'"title":"Daybreak"' in library.get_snapshot().catalogue_json


def test_reformatting_keeps_the_etag(storage, library):
    expected_etag = library.get_snapshot().etag

    storage.edit_entry(0)

    assert library.get_snapshot().etag == expected_etag
