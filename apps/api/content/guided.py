"""Renders a guided meditation: narration, a background track and bells."""

from pathlib import Path

import numpy as np

from content import dsp, ffmpeg
from content.ambient import synthesize_soundscape
from content.dsp import Signal
from content.manifest import Narration, read_script
from content.script import schedule_cues
from content.soundscapes.tones import BELL_SEC, create_bell, create_pad
from content.speech import synthesize_sentence
from content.targets import GUIDED_LUFS
from stillmere_api.media.captions import Captions

# The bells and the background lower the integrated loudness of the mix.
_VOICE_LUFS = GUIDED_LUFS + 0.5
_BACKGROUND_LUFS = -37
_BELL_GAIN = 0.08
_PEAK_CEILING = 0.58
_INTRO_SEC = 6
_OUTRO_SEC = BELL_SEC + 2
_SLEEP_OUTRO_SEC = 30


def render_guided(
    meditation_id: str,
    narration: Narration,
    output_directory: Path,
    cache_directory: Path,
    *,
    is_sleep: bool,
) -> tuple[Path, Path]:
    """Write the audio file and the captions file, and return their paths."""
    duration_sec = narration.minutes * 60
    end_sec = duration_sec - (_SLEEP_OUTRO_SEC if is_sleep else _OUTRO_SEC)
    sentences = read_script(meditation_id)
    clips = [synthesize_sentence(sentence.text, cache_directory) for sentence in sentences]
    clip_durations_sec = [len(clip) / dsp.SAMPLE_RATE for clip in clips]
    cues = schedule_cues(sentences, clip_durations_sec, _INTRO_SEC, end_sec)

    voice = np.zeros((duration_sec * dsp.SAMPLE_RATE, 1))
    for cue, clip in zip(cues, clips, strict=True):
        dsp.add_event(voice, dsp.normalize_rms(clip), cue.start_sec)
    mix = dsp.limit_peaks(ffmpeg.normalize_loudness(voice, _VOICE_LUFS), _PEAK_CEILING)

    # A sleep meditation's background recedes throughout, and no bell ends it.
    final_gain = 0.5 if is_sleep else 1
    time = dsp.create_time_axis(duration_sec)
    fade = np.interp(time, [0, _INTRO_SEC, end_sec, duration_sec], [0, 1, final_gain, 0])
    mix += fade * np.resize(_create_background(narration), mix.shape)
    bell = _BELL_GAIN * create_bell(narration.root_note + 19)
    dsp.add_event(mix, bell, start_sec=0.5)
    if not is_sleep:
        dsp.add_event(mix, bell, start_sec=duration_sec - BELL_SEC)

    audio_file = output_directory / f"{meditation_id}.m4a"
    ffmpeg.encode_narration(mix, audio_file)
    captions_file = audio_file.with_suffix(".json")
    captions_file.write_text(f"{Captions(cues=cues).model_dump_json(indent=2)}\n", "utf-8")
    return audio_file, captions_file


def _create_background(narration: Narration) -> Signal:
    background = create_pad(np.random.default_rng(narration.root_note), narration.root_note)
    if narration.soundscape_id:
        background += 0.5 * dsp.normalize_rms(synthesize_soundscape(narration.soundscape_id))
    return ffmpeg.normalize_loudness(background.mean(axis=1, keepdims=True), _BACKGROUND_LUFS)
