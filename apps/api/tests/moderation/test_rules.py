import json
import re
from pathlib import Path

import pytest

from stillmere_api.moderation.matcher import IndexedText
from stillmere_api.moderation.rule_set import RULE_SET
from stillmere_api.moderation.rules import detect_crisis
from stillmere_api.moderation.templates import get_reply_template

CASE_GROUPS = json.loads(Path(__file__).with_name("crisis_cases.json").read_bytes())["groups"]
FLAGGED_EXAMPLES = [
    (rule.example, group.category)
    for group in RULE_SET.groups
    for rule in group.rules
    if rule.weight > 0
]
UNFLAGGED_EXAMPLES = [
    *(rule.example for group in RULE_SET.groups for rule in group.rules if rule.weight < 0),
    *(rule.example for group in RULE_SET.exclusions for rule in group.rules),
]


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


@pytest.mark.parametrize(("example", "expected"), FLAGGED_EXAMPLES)
def test_example_has_its_group_category(example, expected):
    assert detect_crisis(example) == expected


@pytest.mark.parametrize("example", UNFLAGGED_EXAMPLES)
def test_example_of_exclusion_or_negative_weight_is_not_flagged(example):
    assert detect_crisis(example) is None


@pytest.mark.parametrize("rule", RULE_SET.list_rules(), ids=lambda rule: rule.example)
def test_pattern_matches_its_own_example(rule):
    assert IndexedText(rule.example).find_spans(rule.pattern)


def test_rule_set_has_at_most_100_patterns():
    assert len(RULE_SET.list_rules()) <= 100


@pytest.mark.parametrize("category", ["self_harm", "violence"])
def test_reply_template_has_no_phone_number(category):
    assert not re.search(r"\d", get_reply_template(category))


@pytest.mark.parametrize("phrase", ["in danger", "might hurt someone", "police"])
def test_violence_template_contains_required_phrase(phrase):
    assert phrase in get_reply_template("violence")
