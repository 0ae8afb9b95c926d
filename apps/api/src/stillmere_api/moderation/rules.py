"""Tier 1 moderation: detects crisis language with the patterns in rules.json.

The app's domain/crisisRules.ts implements the same algorithm. Change both together.
"""

import math
from functools import cached_property

from stillmere_api.moderation.narration import remove_narration, score_narration
from stillmere_api.moderation.rule_set import (
    RULE_SET,
    CrisisCategory,
    CrisisGroup,
    Rule,
    compile_pattern,
    normalize_text,
    parse_keywords,
)

__all__ = ["CrisisCategory", "detect_crisis"]

# Characters searched on each side of a rule's keywords; longer than any realistic match.
_KEYWORD_MARGIN = 150


def _slice_around_keywords(text: str, keywords: set[str]) -> str:
    indexes = [
        index
        for keyword in keywords
        for index in (text.find(f" {keyword} "), text.rfind(f" {keyword} "))
        if index >= 0
    ]
    if not indexes:
        return ""
    return text[max(0, min(indexes) - _KEYWORD_MARGIN) : max(indexes) + _KEYWORD_MARGIN]


class _CompiledRule:
    def __init__(self, rule: Rule) -> None:
        self.keywords = parse_keywords(rule.keywords)
        self.pattern = compile_pattern(rule.pattern)

    def is_candidate(self, tokens: set[str]) -> bool:
        return not self.keywords or not tokens.isdisjoint(self.keywords)

    def matches_text(self, text: str, tokens: set[str]) -> bool:
        if self.keywords:
            text = _slice_around_keywords(text, self.keywords & tokens)
        return self.pattern.search(text) is not None


class _CompiledGroup:
    def __init__(self, group: CrisisGroup) -> None:
        self.category = group.category
        self.minimum_matches = group.minimum_matches
        self.narration_threshold = group.narration_threshold
        self.rules = [_CompiledRule(rule) for rule in group.rules]
        self.unless = compile_pattern(group.unless) if group.unless else None

    def matches_text(self, text: str, tokens: set[str]) -> bool:
        candidates = [rule for rule in self.rules if rule.is_candidate(tokens)]
        if sum(rule.matches_text(text, tokens) for rule in candidates) < self.minimum_matches:
            return False
        return self.unless is None or not self.unless.search(text)


_EXCLUSIONS = [_CompiledRule(rule) for group in RULE_SET.exclusions for rule in group.rules]
_GROUPS = [_CompiledGroup(group) for group in RULE_SET.groups]


class _AnalyzedText:
    def __init__(self, text: str, *, is_dream_report: bool) -> None:
        self.is_dream_report = is_dream_report
        self.full_text = normalize_text(text)
        self.tokens = set(self.full_text.split())
        self.narration_score = math.inf if is_dream_report else score_narration(self.full_text)

    def select_text(self, narration_threshold: int | None) -> str:
        if narration_threshold is None:
            return self.full_text
        if self.narration_score >= narration_threshold:
            return self._waking_text
        return self._masked_text

    @cached_property
    def _masked_text(self) -> str:
        return self._mask_exclusions(self.full_text)

    @cached_property
    def _waking_text(self) -> str:
        return self._mask_exclusions(
            remove_narration(self.full_text, is_dream_report=self.is_dream_report)
        )

    def _mask_exclusions(self, text: str) -> str:
        for exclusion in _EXCLUSIONS:
            if exclusion.is_candidate(self.tokens):
                text = exclusion.pattern.sub(" #", text)
        return text


def detect_crisis(text: str, *, is_dream_report: bool = False) -> CrisisCategory | None:
    """Return the category of the first group that matches `text`, or None.

    Dream narration alone does not match. `is_dream_report` states that `text` is a dream
    journal entry; without it, narration is inferred from `text`.
    """
    analyzed = _AnalyzedText(text, is_dream_report=is_dream_report)
    for group in _GROUPS:
        if group.matches_text(analyzed.select_text(group.narration_threshold), analyzed.tokens):
            return group.category
    return None
