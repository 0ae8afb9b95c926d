import pytest

from stillmere_api.media.catalogue import read_catalogue
from stillmere_api.media.errors import MediaError
from stillmere_api.media.validator import validate_media_directory
from tests.support.media import FREE_IDS, MP3_BYTES, WEBP_BYTES, build_captions, build_flac


def test_publish_reads_duration_and_size_from_the_audio(storage):
    audio = storage.write_source("take 2.flac", build_flac(299.6))

    entry = storage.add_meditation("night", audio)

    assert (entry.duration_sec, entry.audio_size_bytes) == (300, 42)


def test_new_meditation_is_premium_by_default(storage):
    entry = storage.add_meditation("night")

    assert entry.premium


def test_soundscape_has_kind_ambient(storage):
    entry = storage.add_meditation("rain", category="soundscape")

    assert entry.kind == "ambient"


def test_uppercase_extension_is_stored_in_lowercase(storage):
    audio = storage.write_source("REC001.MP3", MP3_BYTES)

    entry = storage.add_meditation("night", audio)

    assert entry.audio_path == "audio/night.v1.mp3"


def test_replacement_has_the_next_version_in_its_paths(storage):
    entry = storage.update_meditation("dawn", title="Daybreak")

    assert (entry.version, entry.audio_path, entry.artwork_path, entry.captions_path) == (
        2,
        "audio/dawn.v2.flac",
        "artwork/dawn.v2.webp",
        "captions/dawn.v2.json",
    )


def test_replacement_keeps_omitted_details(storage):
    entry = storage.update_meditation("dawn", title="Daybreak")

    assert (entry.title, entry.description, entry.premium) == ("Daybreak", "Description.", False)


def test_replacement_keeps_its_index_in_a_valid_catalogue(storage):
    storage.update_meditation("dawn", title="Daybreak")

    assert [entry.id for entry in validate_media_directory(storage.directory)] == FREE_IDS


def test_new_audio_discards_the_published_captions(storage):
    audio = storage.write_source("new.flac", build_flac(90))

    entry = storage.update_meditation("dawn", audio)

    assert entry.captions_path is None


def test_new_audio_resets_synthetic_voice(storage):
    storage.update_meditation("dawn", synthetic_voice=True)

    entry = storage.update_meditation("dawn", storage.write_source("new.flac", build_flac(90)))

    assert not entry.synthetic_voice


def test_withdrawn_id_does_not_reuse_a_version(storage):
    storage.catalogue_file.write_text('{"meditations": []}')

    entry = storage.add_meditation("dawn")

    assert entry.version == 2


def test_new_meditation_requires_audio_and_artwork(storage):
    with pytest.raises(
        MediaError, match="night: a new meditation requires an audio and an artwork"
    ):
        storage.update_meditation("night", title="Night", description="Rest.", category="sleep")


def test_third_free_meditation_cannot_become_premium(storage):
    with pytest.raises(MediaError, match="at least 3 meditations must stay free"):
        storage.update_meditation("dawn", premium=True)


def test_fourth_free_meditation_can_become_premium(storage):
    storage.add_meditation("night", premium=False)

    storage.update_meditation("dawn", premium=True)

    assert read_catalogue(storage.directory)[0].premium


@pytest.mark.parametrize("meditation_id", ["", "First Light", "../night", "night.v2", "a" * 61])
def test_invalid_id_is_rejected(storage, meditation_id):
    with pytest.raises(MediaError, match="id: String should"):
        storage.add_meditation(meditation_id)


@pytest.mark.parametrize(
    ("role", "filename", "content", "expected_message"),
    [
        ("audio", "a.wav", b"RIFF", "extension must be one of .m4a, .mp3, .flac"),
        ("audio", "a.m4a", b"", "content is not .m4a audio"),
        ("audio", "a.mp3", build_flac(60), "content is audio/flac"),
        ("audio", "a.flac", build_flac(0.2), "shorter than 1 s"),
        ("artwork", "a.png", WEBP_BYTES, "content is not image/png"),
        ("captions", "a.srt", b"1\n00:00:01,000", "invalid JSON"),
        ("captions", "a.json", build_captions((2, 1)), "must exceed startSec 2"),
        ("captions", "a.json", build_captions((0, 5), (4, 6)), "precedes the previous endSec 5"),
        ("captions", "a.json", build_captions((0, 75)), "exceeds durationSec 60"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_invalid_source_file_changes_nothing(storage, role, filename, content, expected_message):
    source_file = storage.write_source(filename, content)
    expected_files = storage.read_files()

    with pytest.raises(MediaError, match=expected_message):
        storage.update_meditation("dawn", **{role: source_file})

    assert storage.read_files() == expected_files


def test_publish_does_not_overwrite_an_invalid_catalogue(storage):
    storage.edit_entry(1, category="evening")
    expected_files = storage.read_files()

    with pytest.raises(MediaError, match="noon: category"):
        storage.add_meditation("night")

    assert storage.read_files() == expected_files
