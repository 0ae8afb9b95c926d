"""Sentence synthesis with Festival."""

import hashlib
import subprocess
from pathlib import Path

import numpy as np

from content.dsp import SAMPLE_RATE, Signal
from content.ffmpeg import decode_audio

_VOICE_SETTINGS_PATH = Path(__file__).with_name("voice.scm")
# Slows the 32 kHz voice to 0.96 of its speed and pitch, then equalizes it.
_VOICE_FILTER = (
    "asetrate=30720,highpass=80,equalizer=220:t=o:w=1:g=2,equalizer=3200:t=o:w=1:g=-2.5,"
    "lowpass=9000"
)
_SILENCE_THRESHOLD = 0.01
_FADE_FRAME_COUNT = SAMPLE_RATE // 20


def synthesize_sentence(text: str, cache_directory: Path) -> Signal:
    """Return mono speech without leading or trailing silence."""
    cache_key = hashlib.sha256(_VOICE_SETTINGS_PATH.read_bytes() + text.encode()).hexdigest()
    wave_path = cache_directory / f"{cache_key}.wav"
    if not wave_path.exists():
        partial_path = wave_path.with_suffix(".part")
        subprocess.run(
            ["text2wave", "-eval", _VOICE_SETTINGS_PATH, "-o", partial_path],
            input=text.encode("ascii"),
            check=True,
        )
        partial_path.replace(wave_path)
    return _trim_silence(decode_audio(wave_path, channel_count=1, audio_filter=_VOICE_FILTER))


def _trim_silence(speech: Signal) -> Signal:
    padded = np.pad(speech, ((_FADE_FRAME_COUNT, _FADE_FRAME_COUNT), (0, 0)))
    audible = np.flatnonzero(np.abs(padded) > _SILENCE_THRESHOLD * np.abs(padded).max())
    trimmed = padded[audible[0] - _FADE_FRAME_COUNT : audible[-1] + _FADE_FRAME_COUNT]
    fade = np.linspace(0, 1, _FADE_FRAME_COUNT)[:, None]
    trimmed[:_FADE_FRAME_COUNT] *= fade
    trimmed[-_FADE_FRAME_COUNT:] *= fade[::-1]
    return trimmed
