"""Checks the committed media directory against its sources in content/."""

import re

import pytest

from content.manifest import MEDIA_DIRECTORY, read_manifest, read_script
from stillmere_api.media.captions import Captions
from stillmere_api.media.catalogue import list_file_paths
from stillmere_api.media.library import MediaLibrary
from stillmere_api.media.validator import validate_media_directory
from stillmere_api.schemas.common import Intention, WakeEmotion
from stillmere_api.schemas.media import MeditationCategory

MANIFEST = read_manifest()
GUIDED_MINUTES = {entry.id: entry.narration.minutes for entry in MANIFEST if entry.narration}
HOMOGRAPHS = re.compile(
    r"\b(bow|close|content|lead|live|minute|object|present|read|row|tear|use|wind|wound)s?\b",
    re.IGNORECASE,
)


@pytest.fixture(scope="module")
def entry_by_id():
    return {entry.id: entry for entry in validate_media_directory(MEDIA_DIRECTORY)}


@pytest.fixture
def free_entries(entry_by_id):
    return [entry for entry in entry_by_id.values() if not entry.premium]


@pytest.mark.parametrize("details", MANIFEST, ids=lambda details: details.id)
def test_published_entry_matches_its_details(entry_by_id, details):
    assert details.model_dump().items() <= entry_by_id[details.id].model_dump().items()


@pytest.mark.parametrize(("meditation_id", "minutes"), GUIDED_MINUTES.items())
def test_guided_meditation_lasts_its_minutes(entry_by_id, meditation_id, minutes):
    assert entry_by_id[meditation_id].duration_sec == minutes * 60


@pytest.mark.parametrize("meditation_id", GUIDED_MINUTES)
def test_captions_have_one_cue_for_each_sentence(entry_by_id, meditation_id):
    captions_file = MEDIA_DIRECTORY / entry_by_id[meditation_id].captions_path

    cues = Captions.model_validate_json(captions_file.read_bytes()).cues

    assert [cue.text for cue in cues] == [sentence.text for sentence in read_script(meditation_id)]


@pytest.mark.parametrize("meditation_id", GUIDED_MINUTES)
def test_script_has_no_homograph_that_the_voice_misreads(meditation_id):
    text = " ".join(sentence.text for sentence in read_script(meditation_id))

    assert HOMOGRAPHS.findall(text) == []


def test_every_category_has_a_free_meditation(free_entries):
    assert {entry.category for entry in free_entries} == set(MeditationCategory)


@pytest.mark.parametrize("intention", Intention)
def test_every_intention_has_a_free_meditation(free_entries, intention):
    assert any(intention in entry.intentions for entry in free_entries)


@pytest.mark.parametrize("emotion", WakeEmotion)
def test_every_wake_emotion_has_a_free_meditation(free_entries, emotion):
    assert any(emotion in entry.wake_emotions for entry in free_entries)


def test_low_mood_has_a_free_meditation(free_entries):
    assert any(entry.for_low_mood for entry in free_entries)


def test_narration_is_served_as_mp4_audio(entry_by_id):
    media_file = MediaLibrary(MEDIA_DIRECTORY).get_file(entry_by_id["first-light"].audio_path)

    assert media_file.content_type == "audio/mp4"


def test_media_directory_holds_no_replaced_version(entry_by_id):
    expected_files = {
        MEDIA_DIRECTORY / path for entry in entry_by_id.values() for path in list_file_paths(entry)
    }

    assert set(MEDIA_DIRECTORY.glob("*/*.v*")) == expected_files


def test_media_directory_is_at_most_50_megabytes():
    assert sum(path.stat().st_size for path in MEDIA_DIRECTORY.rglob("*.*")) <= 50_000_000
