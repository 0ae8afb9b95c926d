import pytest
from hypothesis import given
from hypothesis import strategies as st

from content.script import SENTENCE_PAUSE_SEC, Sentence, parse_script, schedule_cues


def test_pause_follows_the_last_sentence_of_its_line():
    sentences = parse_script("Sit down. Are you warm? [12]\r\n\r\n  Rest. ")

    assert sentences == [
        Sentence("Sit down.", SENTENCE_PAUSE_SEC),
        Sentence("Are you warm?", 12),
        Sentence("Rest.", SENTENCE_PAUSE_SEC),
    ]


@pytest.mark.parametrize("line", ["[5]", "Rest [5]", "Rest. [five]", "In. [3] Out."])
def test_malformed_line_is_reported_with_its_number(line):
    with pytest.raises(ValueError, match="line 2: expected"):
        parse_script(f"Begin.\n{line}")


def test_only_long_pauses_are_scaled():
    sentences = parse_script("In. [3]\nOut. [10]\nRest.")

    cues = schedule_cues(sentences, [1, 1, 1], start_sec=5, end_sec=23)

    assert [(cue.start_sec, cue.end_sec) for cue in cues] == [(5, 6), (9, 10), (22, 23)]


@pytest.mark.parametrize("end_sec", [9, 16])
def test_script_that_does_not_fit_its_duration_is_rejected(end_sec):
    sentences = parse_script("In. [10]\nOut.")

    with pytest.raises(ValueError, match="script of 12 s needs pause_scale"):
        schedule_cues(sentences, [1, 1], start_sec=0, end_sec=end_sec)


def test_script_without_a_long_pause_is_rejected():
    sentences = parse_script("In. Out.")

    with pytest.raises(ValueError, match="needs a pause of at least 8 s"):
        schedule_cues(sentences, [1, 1], start_sec=0, end_sec=60)


@given(
    pauses_sec=st.lists(st.integers(8, 60), min_size=1, max_size=40),
    speech_sec=st.floats(0.5, 9),
    pause_scale=st.floats(0.8, 1.3),
)
def test_last_cue_ends_at_the_requested_time(pauses_sec, speech_sec, pause_scale):
    sentences = parse_script("".join(f"Rest. [{pause}]\n" for pause in pauses_sec) + "End.")
    end_sec = len(sentences) * speech_sec + pause_scale * sum(pauses_sec)

    cues = schedule_cues(sentences, [speech_sec] * len(sentences), 0, end_sec)

    assert cues[-1].end_sec == pytest.approx(end_sec, abs=0.01)
