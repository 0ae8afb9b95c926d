"""Tier 1 moderation: detects crisis language with the patterns in rules.json.

The app's domain/crisisRules.ts implements the same algorithm. Change both together.
"""

from stillmere_api.moderation.matcher import IndexedText
from stillmere_api.moderation.narration import find_narration
from stillmere_api.moderation.rule_set import RULE_SET, CrisisCategory, CrisisGroup, Rule
from stillmere_api.moderation.tokens import SENTENCE_END

__all__ = ["CrisisCategory", "detect_crisis"]


def _find_excluded_indexes(text: IndexedText) -> set[int]:
    rules = [rule for group in RULE_SET.exclusions for rule in group.rules]
    spans = [span for rule in rules for span in text.find_spans(rule.pattern)]
    return {index for span in spans for index in range(*span)}


def _matches_rule(rule: Rule, text: IndexedText, skipped_indexes: set[int]) -> bool:
    # A period also belongs to the adjacent sentence, so it is never skipped.
    return any(
        all(
            index not in skipped_indexes or text.tokens[index] == SENTENCE_END
            for index in range(*span)
        )
        for span in text.find_spans(rule.pattern)
    )


def _matches_group(group: CrisisGroup, text: IndexedText, skipped_indexes: set[int]) -> bool:
    match_count = sum(_matches_rule(rule, text, skipped_indexes) for rule in group.rules)
    if match_count < group.minimum_matches:
        return False
    return group.unless is None or not text.find_spans(group.unless)


def detect_crisis(text: str, *, is_dream_report: bool = False) -> CrisisCategory | None:
    """Return the category of the first group that matches `text`, or None.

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
        if _matches_group(group, indexed_text, select_skipped_indexes(group.narration_threshold)):
            return group.category
    return None
