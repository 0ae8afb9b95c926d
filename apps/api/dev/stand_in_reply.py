"""Composes the stand-in's chat reply from the user's own words."""

import random
import re
from collections.abc import Sequence

from stillmere_api.ai.language_model import PromptMessage
from stillmere_api.ai.prompts.companion_guidance import CONTINUATION_NOTE

_MAX_QUOTE_LENGTH = 90
_FEELING_PATTERN = re.compile(
    r"\b(?:feel|feeling|felt|I[’']?m|I am|been) (?:so |really |very |quite |a bit )?"
    r"(afraid|angry|anxious|calm|confused|drained|empty|excited|exhausted|flat|frustrated|grateful"
    r"|guilty|happy|hopeful|hurt|lonely|lost|low|nervous|numb|overwhelmed|proud|relieved|restless"
    r"|sad|scared|stressed|stuck|tense|tired|worried)\b",
    re.IGNORECASE,
)
_GREETING_PATTERN = re.compile(r"(hi|hey|hello|good \w+ing)( there)?\W*", re.IGNORECASE)
_GREETING_REPLY = "Hello. There’s no hurry here.\n\nWhat’s on your mind?"
_OPENINGS = (
    "“{quote}” sounds worth slowing down for.",
    "I notice the words “{quote}”. There may be a good deal behind them.",
    "When you say “{quote}”, it sounds like something that matters to you.",
    "We can stay with “{quote}” for a moment, without needing to solve anything.",
    "You put it as “{quote}”, and perhaps that’s only the edge of it.",
)
_FEELING_REFLECTIONS = (
    "Feeling *{feeling}* can colour a whole day.",
    "There’s room here for feeling *{feeling}*.",
    "I wonder if feeling *{feeling}* says something about what you care about.",
)
_QUESTIONS = (
    "What feels most important about it right now?",
    "What do you notice in yourself as you put it into words?",
    "How would you describe it to someone who knows you well?",
    "What about this feels familiar?",
    "If it had a shape or an image, what might that be?",
    "What part of it haven’t you had room to say yet?",
    "What do you find yourself wishing for?",
)


def compose_reply(messages: Sequence[PromptMessage]) -> str:
    if messages[-1]["content"].startswith(CONTINUATION_NOTE.partition("{")[0]):
        # Repeats the interrupted reply. The server removes the part that the app already has.
        return compose_reply(messages[:-2])
    text = re.sub(r"\n\[.*\]", "", messages[-1]["content"])
    if _GREETING_PATTERN.fullmatch(text):
        return _GREETING_REPLY
    previous_reply = messages[-2]["content"]
    generator = random.Random(f"{len(messages)} {text}")

    def select_template(templates: Sequence[str]) -> str:
        unused = [item for item in templates if item.rpartition("}")[2] not in previous_reply]
        return generator.choice(unused or templates)

    sentences = [select_template(_OPENINGS).format(quote=_select_quote(text))]
    if match := _FEELING_PATTERN.search(text):
        sentences.append(select_template(_FEELING_REFLECTIONS).format(feeling=match[1].lower()))
    return f"{' '.join(sentences)}\n\n{select_template(_QUESTIONS)}"


def _select_quote(text: str) -> str:
    """Return the start of the longest sentence, without markdown syntax."""
    sentences = re.split(r"[.!?]+(?:\s|$)|\n", re.sub(r"[*_`#<>\[\]]", "", text))
    sentence = " ".join(max(sentences, key=len).split()) or "…"
    if len(sentence) <= _MAX_QUOTE_LENGTH:
        return sentence
    return sentence[:_MAX_QUOTE_LENGTH].rsplit(" ", 1)[0].rstrip(",;:") + "…"
