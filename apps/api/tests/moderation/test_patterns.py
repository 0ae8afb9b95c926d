import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillmere_api.moderation.matcher import IndexedText
from stillmere_api.moderation.patterns import Slot, compile_pattern
from stillmere_api.moderation.rule_set import RULE_SET
from stillmere_api.moderation.tokens import tokenize_text

PATTERNS = [rule.pattern for rule in RULE_SET.list_rules()]
TERM_ENTRIES = [entry for entries in RULE_SET.terms.values() for entry in entries]


def translate_slot_to_regex(slot):
    phrase = f"(?:(?:{'|'.join(map(re.escape, slot.phrases))}) )"
    return {
        "required": phrase,
        "optional": f"{phrase}{{0,{slot.maximum_count}}}",
        "forbidden": f"(?!{phrase})",
        "gap": f"(?:[^. ]+ ){{0,{slot.maximum_count}}}",
    }[slot.kind]


def find_starts_with_regex(pattern, tokens):
    regex = re.compile("".join(map(translate_slot_to_regex, compile_pattern(pattern))))
    return {start for start in range(len(tokens)) if regex.match(" ".join(tokens[start:]) + " ")}


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("die/be_dead", Slot("required", frozenset({"die", "be dead"}))),
        ("that?", Slot("optional", frozenset({"that"}))),
        ("that*", Slot("optional", frozenset({"that"}), maximum_count=6)),
        ("!on", Slot("forbidden", frozenset({"on"}))),
        ("..", Slot("gap", maximum_count=3)),
        ("...", Slot("gap", maximum_count=10)),
        ("me/{myself}", Slot("required", frozenset({"me", "myself", "my self"}))),
    ],
)
def test_source_compiles_to_slot(source, expected):
    assert compile_pattern(source) == [expected]


def test_every_pattern_and_term_entry_starts_with_a_required_slot():
    kinds = {compile_pattern(source)[0].kind for source in PATTERNS + TERM_ENTRIES}

    assert kinds == {"required"}


def test_term_entries_use_only_the_optional_operator():
    assert [entry for entry in TERM_ENTRIES if re.search(r"[!*]|\.\.", entry)] == []


def test_every_term_is_referenced():
    sources = " ".join(PATTERNS + TERM_ENTRIES)

    assert set(re.findall(r"\{(\w+)\}", sources)) == set(RULE_SET.terms)


def test_every_pattern_word_is_a_canonical_token():
    sources = re.sub(r"\{\w+\}", "", " ".join(PATTERNS + TERM_ENTRIES))
    words = set(re.findall(r"[^ /_!?*.]+", sources))

    assert {word for word in words if tokenize_text(word) != [".", word, "."]} == set()


@settings(derandomize=True, deadline=None)
@given(
    rule=st.sampled_from(RULE_SET.list_rules()),
    index=st.integers(min_value=0, max_value=8),
    inserted_words=st.lists(st.sampled_from(["not", "to", "have", "on", "zebra", ",", "."])),
)
def test_matcher_agrees_with_equivalent_regex(rule, index, inserted_words):
    words = rule.example.split()
    text = IndexedText(" ".join([*words[:index], *inserted_words, *words[index:]]))

    starts = {start for start, _ in text.find_spans(rule.pattern)}

    assert starts == find_starts_with_regex(rule.pattern, text.tokens)
