"""Separates dream narration from statements about waking life."""

from stillmere_api.moderation.rule_set import RULE_SET, compile_pattern

_CUE = compile_pattern(RULE_SET.narration.cue)
_COUNTER_CUE = compile_pattern(RULE_SET.narration.counter_cue)
_END = compile_pattern(RULE_SET.narration.end)


def score_narration(text: str) -> int:
    """Return the cue count minus the counter-cue count of the normalized `text`."""
    return len(_CUE.findall(text)) - len(_COUNTER_CUE.findall(text))


def remove_narration(text: str, *, is_dream_report: bool) -> str:
    """Replace the narration in the normalized `text` with a period.

    The narration starts at index 0 if `is_dream_report`, and otherwise at the first cue.
    """
    cue = None if is_dream_report else _CUE.search(text)
    start_index = cue.start() if cue else 0
    end = _END.search(text, start_index)
    waking_text = text[end.start() :] if end else " "
    return f"{text[:start_index]} .{waking_text}"
