from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from stillmere_api.ai.symbol_guide import find_symbol_entries, load_symbol_entries

ENTRIES = load_symbol_entries()
NAMES_BY_WORD_FORM = {form: entry.name for entry in ENTRIES for form in entry.word_forms}


def find_names(text):
    return [entry.name for entry in find_symbol_entries(text)]


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_finds_the_symbols_of_a_dream_report():
    text = "Wolves were chasing me through the woods and I couldn’t scream."

    names = find_names(text)

    assert names == ["A wolf", "Being chased", "A forest", "Being unable to move or speak"]


@pytest.mark.parametrize("text", ["", " \n", "Nothing much happened.", "🌙 夢"])
def test_returns_no_entries_for_text_without_a_word_form(text):
    assert find_names(text) == []


def test_ignores_a_word_form_inside_a_longer_word():
    assert find_names("A seasonal catalogue of dogma") == []


@pytest.mark.parametrize(
    "text",
    [
        "I fell asleep",
        "I was falling asleep",
        "I couldn't bear it",
        "I saw that she had left",
        "He gave me a lift",
        "We bought the ice cream",
        "I train on Mondays",
        "It was a dead end",
        "The battery died",
        "It was all falling apart",
    ],
)
def test_ignores_an_unrelated_sense_of_a_word(text):
    assert find_names(text) == []


@pytest.mark.parametrize("text", ["my mother's voice", "my mother’s voice"])
def test_matches_a_possessive(text):
    assert find_names(text) == ["Mother"]


@pytest.mark.parametrize("text", ["tidal-wave", "tidal  wave", "tidal\nwave"])
def test_matches_a_phrase_across_hyphens_and_whitespace(text):
    assert find_names(text) == ["A flood"]


def test_does_not_match_a_phrase_across_sentences():
    assert find_names("It was a secret. Room service came.") == []


def test_prefers_the_longest_word_form():
    assert find_names("car crash") == ["A crash"]


def test_counts_all_word_forms_of_an_entry_together():
    assert find_names("A cat watched a dog and her puppies") == ["A dog", "A cat"]


@given(
    word_forms=st.lists(st.sampled_from(sorted(NAMES_BY_WORD_FORM)), max_size=40),
    convert_case=st.sampled_from([str.lower, str.upper, str.title]),
)
def test_orders_by_match_count_then_first_match(word_forms, convert_case):
    mentions = [NAMES_BY_WORD_FORM[word_form] for word_form in word_forms]
    expected = sorted(set(mentions), key=lambda name: (-mentions.count(name), mentions.index(name)))

    names = find_names(convert_case(", ".join(word_forms)))

    assert names == expected


def test_guide_has_at_least_80_entries():
    assert len(ENTRIES) >= 80


def test_every_word_form_matches_only_its_own_entry():
    mismatched_word_forms = [
        word_form
        for entry in ENTRIES
        for word_form in entry.word_forms
        if find_symbol_entries(word_form) != [entry]
    ]

    assert mismatched_word_forms == []


@pytest.mark.parametrize("field", ["name", "psychoanalytic", "analytical", "modern", "question"])
def test_text_field_is_unique_across_entries(field):
    assert find_duplicates(getattr(entry, field) for entry in ENTRIES) == []


def test_no_entry_has_an_empty_field():
    assert [entry.name for entry in ENTRIES if not all(vars(entry).values())] == []


def test_every_question_ends_with_a_question_mark():
    assert [entry.name for entry in ENTRIES if not entry.question.endswith("?")] == []
