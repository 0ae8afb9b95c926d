"""Tier 1 moderation: detects crisis language with the patterns in rules.json.

The app's domain/crisis/rules.ts implements the same algorithm. Change both together.
"""

from stillmere_api.moderation.matcher import IndexedText
from stillmere_api.moderation.narration import find_narration
from stillmere_api.moderation.rule_set import RULE_SET, CrisisCategory, CrisisGroup
from stillmere_api.moderation.tokens import SENTENCE_END

__all__ = ["CrisisCategory", "detect_crisis"]

_EXCLUSION_RULES = [rule for group in RULE_SET.exclusions for rule in group.rules]


def _find_excluded_indexes(text: IndexedText) -> set[int]:
    spans = [span for rule in _EXCLUSION_RULES for span in text.find_spans(rule.pattern)]
    return {index for span in spans for index in range(*span)}


def _score_group(group: CrisisGroup, text: IndexedText, skipped_indexes: set[int]) -> int:
    """Return the total weight of the rules that match outside `skipped_indexes`."""

    def is_skipped(index: int) -> bool:
        # A period also belongs to the adjacent sentence, so it is never skipped.
        return index in skipped_indexes and text.tokens[index] != SENTENCE_END

    return sum(
        rule.weight
        for rule in group.rules
        if any(not any(map(is_skipped, range(*span))) for span in text.find_spans(rule.pattern))
    )


def detect_crisis(text: str, *, is_dream_report: bool = False) -> CrisisCategory | None:
    """Return the category of the first group that reaches `minimum_score`, or None.

    Dream narration alone does not match. `is_dream_report` states that `text` is a dream
    journal entry; without it, narration is inferred from `text`.
    """
    indexed_text = IndexedText(text)
    narration = find_narration(indexed_text, is_dream_report=is_dream_report)
    excluded_indexes = _find_excluded_indexes(indexed_text) | narration.explicit_indexes
    excluded_or_narrated_indexes = excluded_indexes | narration.inferred_indexes

    def select_skipped_indexes(threshold: int | None) -> set[int]:
        if threshold is None:
            return set()
        return excluded_or_narrated_indexes if narration.score >= threshold else excluded_indexes

    for group in RULE_SET.groups:
        skipped_indexes = select_skipped_indexes(group.narration_threshold)
        if _score_group(group, indexed_text, skipped_indexes) >= RULE_SET.minimum_score:
            return group.category
    return None
