"""Splits text into the canonical tokens that the patterns of rules.json match."""

import re
import unicodedata

from stillmere_api.moderation.rule_set import RULE_SET

SENTENCE_END = "."

_IGNORED_CHARACTERS = re.compile(r"['`*\u00ad\u00b4\u02bc\u2018\u2019\u200b]")
_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")
# A run of punctuation is one token. An ellipsis is none: it does not end a sentence.
_TOKEN = re.compile(r"[a-z0-9]+|[,;!?](?![,;!?])|(?<!\.)\.(?!\.)")
_IGNORED_WORDS = {word for line in RULE_SET.ignored_words for word in line.split("/")}
_SPELLINGS = {
    variant: spelling
    for spelling, variants in RULE_SET.spellings.items()
    for variant in variants.split("/")
}


def tokenize_text(text: str) -> list[str]:
    """Return the canonical tokens of `text`, enclosed in `SENTENCE_END` tokens."""
    folded_text = unicodedata.normalize("NFKC", _IGNORED_CHARACTERS.sub("", text)).lower()
    spellings = [
        _SPELLINGS.get(token, token)
        for token in _TOKEN.findall(_PARAGRAPH_BREAK.sub(" . ", folded_text))
        if token not in _IGNORED_WORDS
    ]
    return " ".join([SENTENCE_END, *spellings, SENTENCE_END]).split(" ")
