"""Composes the stand-in's chat reply from the user's own words."""

import random
import re
from collections.abc import Sequence

from dev import stand_in_phrases as phrases
from stillmere_api.ai.language_model import PromptMessage
from stillmere_api.ai.prompts import companion_guidance as guidance

_MAX_QUOTE_LENGTH = 90
_SHORT_ANSWER = re.compile(
    r"(yes|yeah|no|nope|ok|okay|sure|fine|maybe|hm+|idk|why|what|help)?\W*", re.IGNORECASE
)
_FEELING = re.compile(
    r"\bI(?:['’]?m| am| feel| felt| was|['’]ve been| have been) (?:feeling )?"
    r"(?:so |really |very |quite |just |a bit )?"
    r"(afraid|angry|anxious|calm|confused|drained|empty|excited|exhausted|frustrated|grateful"
    r"|guilty|happy|hopeful|lonely|nervous|numb|overwhelmed|proud|relieved|restless|sad|scared"
    r"|stressed|stuck|tense|tired|worried)\b",
    re.IGNORECASE,
)
_ENGLISH_WORD = re.compile(r"\b(?:I|my|the|and|to|of|it|is|at|you|with)\b", re.IGNORECASE)


def compose_reply(messages: Sequence[PromptMessage]) -> str:
    if messages[-1]["content"].startswith(guidance.CONTINUATION_NOTE.partition("{")[0]):
        # Repeats the interrupted reply. The server removes the part that the app already has.
        return compose_reply(messages[:-2])
    text = re.sub(r"\n\[.*\]", "", messages[-1]["content"])
    for pattern, reply in phrases.REPLIES_BY_PATTERN.items():
        if re.fullmatch(rf"(?:{pattern})\W*", text, re.IGNORECASE):
            return reply
    quote = select_quote(text)
    if _is_non_english(text):
        return phrases.NON_ENGLISH_REPLY.format(quote=quote)

    sentences = [_select_template(_get_openings(text, quote), messages).format(quote=quote)]
    if feeling := _FEELING.search(text):
        reflection = _select_template(phrases.FEELING_REFLECTIONS, messages)
        sentences.append(reflection.format(feeling=feeling[1].lower()))
    question = _select_template(_get_questions(messages[0]["content"]), messages)
    return f"{' '.join(sentences)}\n\n{question}"


def select_quote(text: str) -> str:
    """Return the start of the longest sentence, without markdown syntax or quotation marks."""
    sentences = re.split(r"[.!?]+(?:\s|$)|[\n。]", re.sub(r'[*_`~#<>"“”]', "", text))
    sentence = " ".join(max(sentences, key=len).split())
    if len(sentence) <= _MAX_QUOTE_LENGTH:
        return sentence
    return sentence[:_MAX_QUOTE_LENGTH].rsplit(" ", 1)[0].rstrip(",;:") + "…"


def _is_non_english(text: str) -> bool:
    has_non_ascii_letter = any(letter.isalpha() and not letter.isascii() for letter in text)
    return has_non_ascii_letter and not _ENGLISH_WORD.search(text)


def _get_openings(text: str, quote: str) -> Sequence[str]:
    if _SHORT_ANSWER.fullmatch(quote):
        return phrases.SHORT_ANSWER_OPENINGS
    return phrases.QUESTION_OPENINGS if f"{quote}?" in text else phrases.STATEMENT_OPENINGS


def _get_questions(system_prompt: str) -> Sequence[str]:
    if guidance.BACKGROUND_FIELDS["dream"] in system_prompt:
        return phrases.DREAM_QUESTIONS
    perspective = next(key for key, text in guidance.PERSPECTIVES.items() if text in system_prompt)
    return phrases.QUESTIONS_BY_PERSPECTIVE[perspective]


def _select_template(templates: Sequence[str], messages: Sequence[PromptMessage]) -> str:
    """Return the least recently used template. The latest message seeds the choice in a tie."""
    replies = "\n".join(item["content"] for item in messages if item["role"] == "assistant")
    shuffled = random.Random(messages[-1]["content"]).sample(templates, len(templates))
    return min(shuffled, key=lambda template: replies.rfind(template.rpartition("}")[2]))
