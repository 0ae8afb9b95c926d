"""Lookup of dream symbol guide entries by the word forms that occur in a text."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from pydantic import TypeAdapter

# Clause punctuation is a token, so a phrase cannot match across it. Apostrophes and
# hyphens are separators, so "mother's" matches "mother" with either apostrophe.
_TOKEN_PATTERN = re.compile(r"\w+|[.,;:!?]")
# Phrases that are common in dream reports and contain a word form in an unrelated sense.
_EXCLUDED_PHRASE_PATTERN = re.compile(
    r"\b(?:falling (?:asleep|back asleep|apart|in love|out)|ice cream|dead end"
    r"|(?:(?<=phone)|battery) (?:died|was dead))\b"
)


@dataclass(frozen=True)
class SymbolEntry:
    """A dream image with its word forms, three readings and a reflection question."""

    name: str
    word_forms: tuple[str, ...]
    psychoanalytic: str
    analytical: str
    modern: str
    question: str


def find_symbol_entries(text: str) -> list[SymbolEntry]:
    """Return the entries that have a word form in `text`.

    Matching is case-insensitive and on whole words. Entries are ordered by descending
    match count, then by the index of their first match.
    """
    match_counts = Counter(_iterate_matches(_tokenize_text(text)))
    return [entry for entry, _ in match_counts.most_common()]


@cache
def load_symbol_entries() -> tuple[SymbolEntry, ...]:
    """Return the validated entries of `symbols/*.json`, in file name order."""
    adapter = TypeAdapter(list[SymbolEntry])
    data_directory = files("stillmere_api.ai") / "symbols"
    return tuple(
        entry
        for data_file in sorted(data_directory.iterdir(), key=lambda file: file.name)
        if data_file.name.endswith(".json")
        for entry in adapter.validate_json(data_file.read_bytes())
    )


def _tokenize_text(text: str) -> tuple[str, ...]:
    filtered_text = _EXCLUDED_PHRASE_PATTERN.sub(".", text.casefold())
    return tuple(_TOKEN_PATTERN.findall(filtered_text))


@cache
def _build_word_form_index() -> dict[tuple[str, ...], SymbolEntry]:
    return {
        _tokenize_text(word_form): entry
        for entry in load_symbol_entries()
        for word_form in entry.word_forms
    }


def _iterate_matches(tokens: tuple[str, ...]) -> Iterator[SymbolEntry]:
    """Yield the entry of each leftmost-longest, non-overlapping match in `tokens`."""
    entries_by_word_form = _build_word_form_index()
    max_token_count = max(map(len, entries_by_word_form))
    start_index = 0
    while start_index < len(tokens):
        candidate = tokens[start_index : start_index + max_token_count]
        while candidate and candidate not in entries_by_word_form:
            candidate = candidate[:-1]
        if candidate:
            yield entries_by_word_form[candidate]
        start_index += max(len(candidate), 1)
