"""The format of a captions file: one cue for each sentence."""

from itertools import pairwise
from pathlib import Path
from typing import Self

from pydantic import Field, FiniteFloat, model_validator

from stillmere_api.media.documents import parse_document, read_json_file
from stillmere_api.media.errors import MediaError
from stillmere_api.schemas.base import ApiModel


class CaptionCue(ApiModel):
    start_sec: FiniteFloat = Field(ge=0)
    end_sec: FiniteFloat
    text: str = Field(min_length=1)

    @model_validator(mode="after")
    def check_interval(self) -> Self:
        if self.end_sec <= self.start_sec:
            raise ValueError(f"endSec {self.end_sec} must exceed startSec {self.start_sec}")
        return self


class Captions(ApiModel):
    cues: list[CaptionCue] = Field(min_length=1)

    @model_validator(mode="after")
    def check_order(self) -> Self:
        for previous, cue in pairwise(self.cues):
            if cue.start_sec < previous.end_sec:
                raise ValueError(
                    f"startSec {cue.start_sec} precedes the previous endSec {previous.end_sec}"
                )
        return self


def check_captions(captions_file: Path, duration_sec: int) -> None:
    captions = parse_document(Captions, read_json_file(captions_file), str(captions_file))
    end_sec = captions.cues[-1].end_sec
    if round(end_sec) > duration_sec:
        raise MediaError(f"{captions_file}: endSec {end_sec} exceeds durationSec {duration_sec}")
