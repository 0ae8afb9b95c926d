"""Composes the stand-in's dream interpretation from the symbol guide entries in the prompt."""

import json
import textwrap

from stillmere_api.schemas.common import WakeEmotion
from stillmere_api.schemas.dreams import DreamInterpretation, DreamSymbol

_THEMES = {
    WakeEmotion.CALM: ["Coming to rest", "Quiet acceptance"],
    WakeEmotion.JOY: ["Feeling free", "Something opening up"],
    WakeEmotion.FEAR: ["Facing the unknown", "Wanting to feel safe"],
    WakeEmotion.SADNESS: ["Missing something", "Letting go"],
    WakeEmotion.CONFUSION: ["Looking for direction", "Mixed feelings"],
    WakeEmotion.ANGER: ["A line being crossed", "Wanting to be heard"],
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
    readings = ("analytical", "modern", "psychoanalytic")
    symbols = [
        DreamSymbol(symbol=entry["name"], reflection=entry[reading])
        for entry, reading in zip(entries, readings, strict=False)
    ]
    return DreamInterpretation(
        symbols=symbols or [_DEFAULT_SYMBOL],
        themes=themes,
        waking_links=_compose_waking_links(themes[0].lower(), data.get("lifeContext")),
        questions=[*(entry["question"] for entry in entries[:2]), _CLOSING_QUESTION],
    )


def _compose_waking_links(theme: str, life_context: str | None) -> str:
    if life_context is None:
        return (
            "Dreams often carry on with a feeling from the days before. You might notice where a "
            f"sense of {theme} has turned up lately, even in a small way."
        )
    return (
        f"You wrote: “{textwrap.shorten(life_context, 160, placeholder='…')}” The dream’s sense of "
        f"{theme} may be one way of working through that. Only you can say whether it fits."
    )
