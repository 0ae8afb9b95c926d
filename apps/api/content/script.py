"""Parses a narration script and schedules its sentences."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from stillmere_api.media.captions import CaptionCue

SENTENCE_PAUSE_SEC = 1.5
# Shorter pauses pace a breath or a movement, so they are never scaled.
MIN_SCALABLE_PAUSE_SEC = 8
MIN_PAUSE_SCALE = 0.75
MAX_PAUSE_SCALE = 1.35

_LINE_PATTERN = re.compile(r"(?P<text>[^\[\]]+[.?!])\s*(\[(?P<pause_sec>\d+)\])?")
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.?!])\s+")


@dataclass(frozen=True)
class Sentence:
    text: str
    pause_sec: float


def parse_script(source: str) -> list[Sentence]:
    """Parse lines of sentences, each line ending in an optional `[seconds]` pause."""
    sentences = []
    for line_number, line in enumerate(source.splitlines(), start=1):
        if not line.strip():
            continue
        match = _LINE_PATTERN.fullmatch(line.strip())
        if match is None:
            raise ValueError(f"line {line_number}: expected 'Sentence. [seconds]', got {line!r}")
        *leading_texts, last_text = _SENTENCE_BOUNDARY.split(match["text"])
        sentences += [Sentence(text, SENTENCE_PAUSE_SEC) for text in leading_texts]
        sentences.append(Sentence(last_text, float(match["pause_sec"] or SENTENCE_PAUSE_SEC)))
    return sentences


def schedule_cues(
    sentences: Sequence[Sentence],
    speech_durations_sec: Sequence[float],
    start_sec: float,
    end_sec: float,
) -> list[CaptionCue]:
    """Scale the long pauses so that the cues run from `start_sec` to `end_sec`."""
    pauses_sec = [*(sentence.pause_sec for sentence in sentences[:-1]), 0]
    scalable_sec = sum(pause for pause in pauses_sec if pause >= MIN_SCALABLE_PAUSE_SEC)
    if scalable_sec == 0:
        raise ValueError(f"script needs a pause of at least {MIN_SCALABLE_PAUSE_SEC} s")
    script_sec = sum(speech_durations_sec) + sum(pauses_sec)
    pause_scale = 1 + (end_sec - start_sec - script_sec) / scalable_sec
    if not MIN_PAUSE_SCALE <= pause_scale <= MAX_PAUSE_SCALE:
        raise ValueError(
            f"script of {script_sec:.0f} s needs pause_scale {pause_scale:.2f} to fill "
            f"{end_sec - start_sec:.0f} s; expected {MIN_PAUSE_SCALE} to {MAX_PAUSE_SCALE}"
        )

    cues = []
    position_sec = start_sec
    for sentence, speech_sec, pause_sec in zip(
        sentences, speech_durations_sec, pauses_sec, strict=True
    ):
        cues.append(
            CaptionCue(
                start_sec=round(position_sec, 2),
                end_sec=round(position_sec + speech_sec, 2),
                text=sentence.text,
            )
        )
        is_scalable = pause_sec >= MIN_SCALABLE_PAUSE_SEC
        position_sec += speech_sec + pause_sec * (pause_scale if is_scalable else 1)
    return cues
