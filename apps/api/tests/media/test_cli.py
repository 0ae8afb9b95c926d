import pytest
from typer.testing import CliRunner

from stillmere_api.media.catalogue import read_catalogue
from stillmere_api.media.cli import app
from tests.support.media import WEBP_BYTES, build_flac


@pytest.fixture
def run_command(storage):
    runner = CliRunner(env={"MEDIA_DIRECTORY": str(storage.directory)})
    return lambda *arguments: runner.invoke(app, [str(argument) for argument in arguments])


@pytest.fixture
def file_options(storage):
    return [
        *("--audio", storage.write_source("night.flac", build_flac(300))),
        *("--artwork", storage.write_source("night.webp", WEBP_BYTES)),
    ]


def test_publish_stores_every_option(storage, run_command, file_options):
    run_command(
        *("publish", "night", *file_options, "--title", "Night", "--description", "Rest."),
        *("--category", "Sleep", "--free", "--synthetic-voice", "--for-low-mood"),
        *("--intention", "sleep", "--intention", "calm", "--wake-emotion", "fear"),
    )

    assert read_catalogue(storage.directory)[-1].model_dump() == {
        "id": "night",
        "title": "Night",
        "description": "Rest.",
        "category": "sleep",
        "kind": "guided",
        "durationSec": 300,
        "audioPath": "audio/night.v1.flac",
        "audioSizeBytes": 42,
        "artworkPath": "artwork/night.v1.webp",
        "captionsPath": None,
        "premium": False,
        "version": 1,
        "syntheticVoice": True,
        "intentions": ["sleep", "calm"],
        "wakeEmotions": ["fear"],
        "forLowMood": True,
    }


def test_publish_keeps_the_values_of_omitted_options(storage, run_command):
    storage.update_meditation("dawn", intentions=["calm"], for_low_mood=True)

    run_command("publish", "dawn", "--title", "Daybreak")

    entry = read_catalogue(storage.directory)[0]
    assert (entry.title, entry.intentions, entry.for_low_mood) == ("Daybreak", ["calm"], True)


def test_publish_reports_the_new_version(run_command, file_options):
    result = run_command("publish", "dawn", *file_options)

    assert result.stdout == "Published dawn version 2: 300 s, without captions.\n"


def test_publish_names_what_a_new_meditation_lacks(run_command, file_options):
    result = run_command("publish", "night", *file_options, "--title", "Night")

    assert result.exit_code == 1
    assert result.stderr == "night: a new meditation requires description, category\n"


def test_validate_accepts_a_valid_directory(run_command):
    result = run_command("validate")

    assert (result.exit_code, result.stdout) == (0, "3 meditations are valid; 3 are free.\n")


def test_validate_fails_with_one_line_for_each_problem(storage, run_command):
    storage.edit_entry(0, durationSec=1)
    storage.edit_entry(2, durationSec=2)

    result = run_command("validate")

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        "dawn: durationSec is 1, expected 60",
        "dusk: durationSec is 2, expected 60",
    ]
