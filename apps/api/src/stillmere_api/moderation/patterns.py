"""Compiles the pattern syntax that docs/safety.md defines. Terms expand into phrases."""

from dataclasses import dataclass
from functools import cache
from itertools import product
from typing import Literal

from stillmere_api.moderation.rule_set import RULE_SET

_GAP_LENGTHS = {"..": 3, "...": 10}
_MAXIMUM_REPEATS = {"?": 1, "*": 6}


@dataclass(frozen=True)
class Slot:
    kind: Literal["required", "optional", "forbidden", "gap"]
    phrases: frozenset[str] = frozenset()
    maximum_count: int = 1


def compile_pattern(source: str) -> list[Slot]:
    return [_compile_slot(slot_source) for slot_source in source.split(" ")]


@cache
def _compile_slot(source: str) -> Slot:
    if source in _GAP_LENGTHS:
        return Slot("gap", maximum_count=_GAP_LENGTHS[source])
    phrases = frozenset(
        phrase
        for alternative in source.strip("!?*").split("/")
        for phrase in _expand_alternative(alternative)
    )
    if source[-1] in _MAXIMUM_REPEATS:
        return Slot("optional", phrases, _MAXIMUM_REPEATS[source[-1]])
    return Slot("forbidden" if source.startswith("!") else "required", phrases)


@cache
def _expand_alternative(alternative: str) -> list[str]:
    if not alternative.startswith("{"):
        return [alternative.replace("_", " ")]
    return [
        phrase for entry in RULE_SET.terms[alternative[1:-1]] for phrase in _expand_entry(entry)
    ]


def _expand_entry(entry: str) -> list[str]:
    choices = [
        [*slot.phrases, ""] if slot.kind == "optional" else [*slot.phrases]
        for slot in compile_pattern(entry)
    ]
    return [" ".join(filter(None, words)) for words in product(*choices)]
