import json
import re
from pathlib import Path

import pytest

from stillmere_api.moderation.rule_set import RULE_SET, compile_pattern, normalize_text
from stillmere_api.moderation.rules import detect_crisis
from stillmere_api.moderation.templates import get_reply_template

CASE_GROUPS = json.loads(Path(__file__).with_name("crisis_cases.json").read_bytes())["groups"]
CRISIS_RULES = [rule for group in RULE_SET.groups for rule in group.rules]
EXCLUSION_RULES = [rule for group in RULE_SET.exclusions for rule in group.rules]


@pytest.mark.parametrize(
    ("text", "is_dream_report", "expected"),
    [
        (text, group["is_dream_report"], group["expected"])
        for group in CASE_GROUPS
        for text in group["texts"]
    ],
)
def test_shared_case_has_expected_category(text, is_dream_report, expected):
    assert detect_crisis(text, is_dream_report=is_dream_report) == expected


@pytest.mark.parametrize(
    ("example", "expected"),
    [(rule.example, group.category) for group in RULE_SET.groups for rule in group.rules],
)
def test_example_has_its_group_category(example, expected):
    assert detect_crisis(example) == expected


@pytest.mark.parametrize(
    "example", [rule.example for rule in EXCLUSION_RULES] + RULE_SET.narration.examples
)
def test_excluded_example_is_not_flagged(example):
    assert detect_crisis(example) is None


@pytest.mark.parametrize("rule", CRISIS_RULES + EXCLUSION_RULES, ids=lambda rule: rule.example)
def test_pattern_matches_its_own_example(rule):
    assert compile_pattern(rule.pattern).search(normalize_text(rule.example))


def test_rule_set_has_at_most_100_patterns():
    narration = RULE_SET.narration

    patterns = [
        *(rule.pattern for rule in CRISIS_RULES + EXCLUSION_RULES),
        *(group.unless for group in RULE_SET.groups if group.unless),
        narration.cue,
        narration.counter_cue,
        narration.end,
    ]

    assert len(patterns) <= 100


@pytest.mark.parametrize("category", ["self_harm", "violence"])
def test_reply_template_has_no_phone_number(category):
    assert not re.search(r"\d", get_reply_template(category))


@pytest.mark.parametrize("phrase", ["in danger", "might hurt someone", "police"])
def test_violence_template_contains_required_phrase(phrase):
    assert phrase in get_reply_template("violence")
