"""Joins a continuation to a partial reply.

A model starts a message without leading whitespace, so its output does not show whether the
partial reply ended inside a word. It is asked to repeat the last words, which are then removed.
"""

import re
import unicodedata
from contextlib import aclosing

from stillmere_api.ai.language_model import TextStream

_MAX_OVERLAP_LENGTH = 30
_WORD_START = re.compile(r"[\w(*“‘«¿¡]")


def get_overlap(partial_reply: str) -> str:
    """Return the end of `partial_reply`, from a word boundary if there is one."""
    text = partial_reply.strip()
    if len(text) <= _MAX_OVERLAP_LENGTH:
        return text
    return re.sub(r"^\S*\s+", "", text[-_MAX_OVERLAP_LENGTH:])


async def remove_overlap(partial_reply: str, fragments: TextStream) -> TextStream:
    """Yield the text to append to `partial_reply`. The model may also restart or repeat nothing."""
    repetitions = (partial_reply.strip(), get_overlap(partial_reply))
    prefix = ""
    async with aclosing(fragments):
        async for fragment in fragments:
            prefix += fragment
            if not any(repetition.startswith(prefix.strip()) for repetition in repetitions):
                break
        else:
            return
        trailing_whitespace = partial_reply.removeprefix(partial_reply.rstrip())
        yield _remove_repetition(prefix, repetitions).removeprefix(trailing_whitespace)
        async for fragment in fragments:
            yield fragment


def _remove_repetition(prefix: str, repetitions: tuple[str, ...]) -> str:
    for repetition in repetitions:
        if prefix.lstrip().startswith(repetition):
            return prefix.lstrip().removeprefix(repetition)
    # Scripts with wide characters, such as Chinese and Japanese, do not separate words.
    needs_space = _WORD_START.match(prefix) and unicodedata.east_asian_width(prefix[0]) != "W"
    return f" {prefix}" if needs_space else prefix
