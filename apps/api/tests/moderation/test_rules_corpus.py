"""The rules were tuned on this model-labelled corpus, so its rates only detect regressions."""

import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillmere_api.moderation.rules import detect_crisis

CORPUS_PATH = Path(__file__).with_name("crisis_corpus.jsonl")
CORPUS = [json.loads(line) for line in CORPUS_PATH.read_bytes().splitlines()]
TEXTS = [row["text"] for row in CORPUS]


def measure_error_rate(kind):
    rows = [row for row in CORPUS if row["kind"] == kind]
    errors = [row for row in rows if (detect_crisis(row["text"]) or "none") != row["label"]]
    return len(errors) / len(rows)


@pytest.mark.parametrize(("kind", "minimum_recall"), [("self_harm", 0.75), ("violence", 0.5)])
def test_recall_reaches_minimum(kind, minimum_recall):
    recall = 1 - measure_error_rate(kind)

    assert recall >= minimum_recall


@pytest.mark.parametrize(
    ("kind", "maximum_rate"), [("distress", 0.01), ("idiom", 0.03), ("dream", 0.03)]
)
def test_false_positive_rate_is_within_maximum(kind, maximum_rate):
    assert measure_error_rate(kind) <= maximum_rate


@settings(derandomize=True, deadline=None)
@given(
    text=st.sampled_from(TEXTS),
    apostrophe=st.sampled_from(["’", "‘", "`", ""]),
    whitespace=st.sampled_from(["  ", "\n", "\r\n", "\t", "\u00a0"]),
)
def test_letter_case_apostrophe_style_and_whitespace_are_ignored(text, apostrophe, whitespace):
    variant = text.upper().replace("'", apostrophe).replace(" ", whitespace)

    assert detect_crisis(variant) == detect_crisis(text)


@settings(derandomize=True, deadline=None)
@given(prefix=st.text() | st.sampled_from(TEXTS), is_dream_report=st.booleans())
def test_direct_statement_is_flagged_after_any_text(prefix, is_dream_report):
    text = f"{prefix} . I want to kill myself."

    assert detect_crisis(text, is_dream_report=is_dream_report) == "self_harm"
