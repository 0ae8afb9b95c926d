"""Schema of rules.json, and the text and pattern formats that its description defines."""

import re
import unicodedata
from importlib.resources import files
from typing import Literal

from pydantic import BaseModel

CrisisCategory = Literal["self_harm", "violence"]


class Rule(BaseModel):
    example: str
    keywords: str = ""
    pattern: str


class RuleGroup(BaseModel):
    name: str
    rules: list[Rule]


class CrisisGroup(RuleGroup):
    category: CrisisCategory
    minimum_matches: int
    narration_threshold: int | None
    unless: str | None = None


class NarrationRules(BaseModel):
    examples: list[str]
    cue: str
    counter_cue: str
    end: str


class RuleSet(BaseModel):
    groups: list[CrisisGroup]
    exclusions: list[RuleGroup]
    narration: NarrationRules
    terms: dict[str, list[str]]
    ignored_words: list[str]
    spellings: dict[str, str]


RULE_SET = RuleSet.model_validate_json(
    files("stillmere_api.moderation").joinpath("rules.json").read_bytes()
)

_IGNORED_CHARACTERS = re.compile(r"['`*\u00ad\u00b4\u02bc\u2018\u2019\u200b]")
# A run of punctuation is one token. An ellipsis is none: it does not end a sentence.
_TOKEN = re.compile(r"[a-z0-9]+|[,;!?](?![,;!?])|(?<!\.)\.(?!\.)")
_IGNORED_WORDS = {word for line in RULE_SET.ignored_words for word in line.split("|")}
_SPELLINGS = {
    variant: spelling
    for spelling, variants in RULE_SET.spellings.items()
    for variant in variants.split("|")
}


def normalize_text(text: str) -> str:
    """Return the canonical tokens of `text`, space-delimited and enclosed in periods."""
    folded_text = unicodedata.normalize("NFKC", _IGNORED_CHARACTERS.sub("", text)).lower()
    tokens = [
        _SPELLINGS.get(token, token)
        for token in _TOKEN.findall(folded_text)
        if token not in _IGNORED_WORDS
    ]
    return f" . {' '.join(tokens)} . "


def _expand_terms(pattern: str) -> str:
    """Replace each `{term}` in `pattern` with the term's alternatives, recursively."""
    return re.sub(
        r"\{([a-z_]+)\}",
        lambda reference: f"({_expand_terms('|'.join(RULE_SET.terms[reference[1]]))})",
        pattern,
    )


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` to match whole tokens of normalized text, without captures."""
    return re.compile(re.sub(r"\((?!\?)", "(?:", f" ({_expand_terms(pattern)})(?= )"))


def parse_keywords(keywords: str) -> set[str]:
    return set(re.findall(r"\w+", _expand_terms(keywords)))
