"""Composes the stand-in's dream interpretation from the symbol guide entries in the prompt."""

import json
import re

from dev.stand_in_reply import select_quote
from stillmere_api.schemas.common import WakeEmotion
from stillmere_api.schemas.dreams import DreamInterpretation, DreamSymbol

_THEMES = {
    WakeEmotion.CALM: ["Coming to rest", "Quiet acceptance"],
    WakeEmotion.JOY: ["Feeling free", "Something opening up"],
    WakeEmotion.FEAR: ["Facing the unknown", "Wanting to feel safe"],
    WakeEmotion.SADNESS: ["Missing something", "Letting go"],
    WakeEmotion.CONFUSION: ["Looking for direction", "Mixed feelings"],
    WakeEmotion.ANGER: ["Wanting to be heard", "A line being crossed"],
    WakeEmotion.NEUTRAL: ["Watching from a distance", "Sorting through the day"],
}
_DEFAULT_SYMBOL = DreamSymbol(
    symbol="Setting",
    reflection="Where a dream takes place often carries its mood. This one may echo somewhere you "
    "know, or a state of mind you have been in lately.",
)
_CLOSING_QUESTION = "Which moment of the dream has stayed with you most?"


def compose_interpretation(prompt_data: str) -> DreamInterpretation:
    data = json.loads(prompt_data)
    entries = data.get("symbolGuide", [])[:3]
    themes = _THEMES[data["dream"]["wakeEmotion"]]
    dream_text = f"{data['dream']['title']} {data['dream']['description']}".lower()
    readings = ("analytical", "modern", "psychoanalytic")
    symbols = [
        DreamSymbol(symbol=_select_name(entry["name"], dream_text), reflection=entry[reading])
        for entry, reading in zip(entries, readings, strict=False)
    ]
    return DreamInterpretation(
        symbols=symbols or [_DEFAULT_SYMBOL],
        themes=themes,
        waking_links=_compose_waking_links(themes[0].lower(), data.get("lifeContext", "")),
        questions=[*(entry["question"] for entry in entries[:2]), _CLOSING_QUESTION],
    )


def _select_name(guide_name: str, dream_text: str) -> str:
    """Of two joined names, such as "A train or bus", return the one that is in `dream_text`."""
    for name in re.split(r" (?:and|or) ", guide_name):
        singular_noun = name.split()[-1].lower().removesuffix("s")
        if re.search(rf"\b{singular_noun}s?\b", dream_text):
            return name.capitalize()
    return guide_name


def _compose_waking_links(theme: str, life_context: str) -> str:
    if quote := select_quote(life_context):
        return (
            f"You wrote “{quote}”, and the dream's sense of {theme} may be one way of working "
            "through that. Only you can say whether it fits."
        )
    return (
        "Dreams often carry on with a feeling from the days before. You might notice where a "
        f"sense of {theme} has turned up lately, even in a small way."
    )
