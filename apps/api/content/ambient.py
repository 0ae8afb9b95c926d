"""Renders a soundscape as a loop."""

import zlib
from pathlib import Path

import numpy as np

from content import ffmpeg
from content.dsp import Signal, limit_peaks
from content.soundscapes import land, tones, water
from content.targets import AMBIENT_LUFS

_NOISE_SYNTHESIZERS = {
    "rain-on-the-lake": water.synthesize_rain,
    "slow-waves": water.synthesize_waves,
    "mountain-stream": water.synthesize_stream,
    "pine-wind": land.synthesize_wind,
    "embers": land.synthesize_embers,
    "summer-night": land.synthesize_crickets,
}
# Pure tones do not mask AAC's error at the loop point, so these are encoded losslessly.
_TONAL_SYNTHESIZERS = {"deep-hum": tones.synthesize_hum, "northern-lights": tones.synthesize_aurora}
_PEAK_CEILING = 0.45


def synthesize_soundscape(soundscape_id: str) -> Signal:
    synthesize = (_NOISE_SYNTHESIZERS | _TONAL_SYNTHESIZERS)[soundscape_id]
    return synthesize(np.random.default_rng(zlib.crc32(soundscape_id.encode())))


def render_ambient(soundscape_id: str, output_directory: Path) -> Path:
    signal = ffmpeg.normalize_loudness(synthesize_soundscape(soundscape_id), AMBIENT_LUFS)
    if soundscape_id in _TONAL_SYNTHESIZERS:
        audio_file = output_directory / f"{soundscape_id}.flac"
        ffmpeg.encode_flac_loop(signal, audio_file)
    else:
        audio_file = output_directory / f"{soundscape_id}.m4a"
        ffmpeg.encode_aac_loop(limit_peaks(signal, _PEAK_CEILING), audio_file)
    return audio_file
