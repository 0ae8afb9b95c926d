"""Finds the matches of compiled patterns. Every slot is bounded, so time is linear."""

from collections import defaultdict

from stillmere_api.moderation.patterns import Slot, compile_pattern
from stillmere_api.moderation.rule_set import RULE_SET
from stillmere_api.moderation.tokens import SENTENCE_END, tokenize_text

# The start index and the exclusive end index of a run of tokens.
Span = tuple[int, int]

_PATTERNS = {rule.pattern: compile_pattern(rule.pattern) for rule in RULE_SET.list_rules()}
_PHRASES = {phrase for slots in _PATTERNS.values() for slot in slots for phrase in slot.phrases}
_PHRASE_PREFIXES = {
    phrase.rsplit(" ", count)[0] for phrase in _PHRASES for count in range(phrase.count(" ") + 1)
}


def _index_phrases(tokens: list[str]) -> dict[str, list[Span]]:
    spans_by_phrase = defaultdict(list)
    token_count = len(tokens)
    for start, token in enumerate(tokens):
        phrase, end = token, start + 1
        while phrase in _PHRASE_PREFIXES:
            spans_by_phrase[phrase].append((start, end))
            if end == token_count:
                break
            phrase, end = f"{phrase} {tokens[end]}", end + 1
    return spans_by_phrase


class IndexedText:
    """The tokens of a text, and the spans at which the rule set's phrases occur in them."""

    def __init__(self, text: str) -> None:
        self.tokens = tokenize_text(text)
        self._spans_by_phrase = _index_phrases(self.tokens)
        self._phrases = set(self._spans_by_phrase)

    def find_spans(self, pattern: str) -> list[Span]:
        """Return the span of every match of `pattern`, which must be in the rule set."""
        slots = _PATTERNS[pattern]
        for slot in slots:
            if slot.kind == "required" and slot.phrases.isdisjoint(self._phrases):
                return []
        spans = self._find_phrases(slots[0])
        for slot in slots[1:]:
            if not spans:
                break
            spans = self._apply_slot(spans, slot)
        return spans

    def _find_phrases(self, slot: Slot) -> list[Span]:
        phrases = slot.phrases & self._phrases
        return [span for phrase in phrases for span in self._spans_by_phrase[phrase]]

    def _apply_slot(self, spans: list[Span], slot: Slot) -> list[Span]:
        if slot.kind == "gap":
            return [
                (start, end + length)
                for start, end in spans
                for length in range(self._measure_gap(end, slot.maximum_count) + 1)
            ]
        ends_by_start: dict[int, list[int]] = {}
        for start, end in self._find_phrases(slot):
            ends_by_start.setdefault(start, []).append(end)
        if slot.kind == "forbidden":
            return [(start, end) for start, end in spans if end not in ends_by_start]
        matches = list(spans) if slot.kind == "optional" else []
        for _ in range(slot.maximum_count):
            spans = [(start, end) for start, index in spans for end in ends_by_start.get(index, ())]
            matches += spans
        return matches

    def _measure_gap(self, start: int, maximum_length: int) -> int:
        """Return the token count from `start` to the sentence end, up to `maximum_length`."""
        return [*self.tokens[start : start + maximum_length], SENTENCE_END].index(SENTENCE_END)
