"""Tier 1 moderation: detects crisis language with the patterns in rules.json."""

import re
from importlib.resources import files
from typing import Literal

from pydantic import TypeAdapter

CrisisCategory = Literal["self_harm", "violence"]

_PATTERNS = TypeAdapter(dict[CrisisCategory, re.Pattern[str]]).validate_json(
    files("stillmere_api.moderation").joinpath("rules.json").read_bytes()
)


def detect_crisis(text: str, *, is_dream_report: bool = False) -> CrisisCategory | None:
    """Return the crisis category of `text`, or None."""
    waking_text = text.lower().partition("woke")[2] if is_dream_report else text.lower()
    for category, pattern in _PATTERNS.items():
        if pattern.search(waking_text):
            return category
    return None
