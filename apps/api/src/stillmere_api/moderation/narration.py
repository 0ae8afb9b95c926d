"""Separates dream narration from statements about waking life."""

import math
from dataclasses import dataclass
from itertools import accumulate

from stillmere_api.moderation.matcher import IndexedText
from stillmere_api.moderation.rule_set import RULE_SET, Rule
from stillmere_api.moderation.tokens import SENTENCE_END

_RULES = RULE_SET.narration


@dataclass(frozen=True)
class Narration:
    score: float
    # Token indexes that the text itself attributes to a dream, as in "I dreamt that ...".
    explicit_indexes: set[int]
    # Token indexes that are narration if `score` reaches a group's threshold.
    inferred_indexes: set[int]


def _find_starts(text: IndexedText, *rules: Rule) -> set[int]:
    return {start for rule in rules for start, _ in text.find_spans(rule.pattern)}


def _find_explicit_indexes(tokens: list[str], starts: set[int], ends: set[int]) -> set[int]:
    indexes: set[int] = set()
    for start in starts:
        index = start + 1
        while tokens[index] != SENTENCE_END and index not in ends and index not in indexes:
            indexes.add(index)
            index += 1
    return indexes


def _find_waking_indexes(text: IndexedText) -> set[int]:
    """Return the token indexes of the sentences that match the `waking_sentence` rule."""
    starts = _find_starts(text, _RULES.waking_sentence)
    if not starts:
        return set()
    sentence_numbers = list(accumulate(int(token == SENTENCE_END) for token in text.tokens))
    waking_numbers = {sentence_numbers[start] for start in starts}
    return {index for index, number in enumerate(sentence_numbers) if number in waking_numbers}


def find_narration(text: IndexedText, *, is_dream_report: bool) -> Narration:
    starts = _find_starts(text, _RULES.start)
    ends = _find_starts(text, *_RULES.ends)
    cues = [(index, cue.weight) for cue in _RULES.cues for index in _find_starts(text, cue)]
    score = sum(weight for _, weight in cues) + (_RULES.start.weight if starts else 0)

    start = min(starts, default=0)
    # Text that reads as narration before it names the dream is already part of the dream.
    preceding_score = sum(weight for index, weight in cues if index < start)
    if is_dream_report or preceding_score >= _RULES.start.weight:
        start = 0
    end = min((index for index in ends if index >= start), default=len(text.tokens))
    return Narration(
        score=math.inf if is_dream_report else score,
        explicit_indexes=_find_explicit_indexes(text.tokens, starts, ends),
        inferred_indexes=set(range(start, end)) - _find_waking_indexes(text),
    )
