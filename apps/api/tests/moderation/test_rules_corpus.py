"""The rules were tuned on this model-labelled corpus, so its rates only detect regressions."""

import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillmere_api.moderation.rule_set import (
    RULE_SET,
    compile_pattern,
    normalize_text,
    parse_keywords,
)
from stillmere_api.moderation.rules import detect_crisis

CORPUS_PATH = Path(__file__).with_name("crisis_corpus.jsonl")
CORPUS = [json.loads(line) for line in CORPUS_PATH.read_bytes().splitlines()]
TEXTS = [row["text"] for row in CORPUS]
NORMALIZED_TEXTS = [normalize_text(text) for text in TEXTS]
RULES_WITH_KEYWORDS = [
    rule for group in RULE_SET.groups + RULE_SET.exclusions for rule in group.rules if rule.keywords
]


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


@pytest.mark.parametrize("rule", RULES_WITH_KEYWORDS, ids=lambda rule: rule.example)
def test_every_match_of_a_pattern_contains_one_of_its_keywords(rule):
    pattern = compile_pattern(rule.pattern)
    keywords = parse_keywords(rule.keywords)
    texts = [normalize_text(rule.example), *NORMALIZED_TEXTS]

    matches = [match for text in texts for match in pattern.findall(text)]

    assert [match for match in matches if keywords.isdisjoint(match.split())] == []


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
