"""Drones, chords and the bell."""

import numpy as np
from numpy.random import Generator

from content import dsp
from content.dsp import Signal

# MIDI notes of D add 9, B minor 7, G major 7 and A suspended 2.
_AURORA_CHORDS = (
    (50, 57, 64, 66, 69),
    (47, 54, 62, 66, 69),
    (43, 55, 62, 66, 71),
    (45, 57, 64, 69, 71),
)
_AURORA_CHIME_NOTES = (74, 76, 78, 81, 83, 86)
# Semitones above the root: an open major chord with a ninth.
_PAD_INTERVALS = (0, 7, 12, 16, 26)
# Frequency ratio, gain and decay time in seconds of each mode of a singing bowl.
_BELL_MODES = ((1, 1, 2.2), (2.71, 0.35, 1.4), (5.15, 0.1, 0.7), (8.2, 0.03, 0.35))
BELL_SEC = 9


def synthesize_hum(rng: Generator) -> Signal:
    """Harmonics of C2. The upper ones carry the pitch on a phone's speaker."""
    mix = 0.16 * dsp.create_noise(rng, 35, 260, slope_db=-5)
    for harmonic, gain in ((1, 0.8), (2, 1), (3, 0.6), (4, 0.42), (5, 0.16), (6, 0.2), (8, 0.08)):
        swell = 0.55 + 0.45 * dsp.create_modulator(rng, period_sec=24)
        mix += gain * swell * _create_chorused_tone(rng, harmonic * convert_note_to_hz(36))
    return mix


def synthesize_aurora(rng: Generator) -> Signal:
    """Four chords in constant-power crossfades, under sparse chimes."""
    chord_sec = dsp.LOOP_SEC // len(_AURORA_CHORDS)
    time = dsp.create_time_axis()
    crossfade_sec = 12
    ramp = np.minimum(time, chord_sec + crossfade_sec - time) / crossfade_sec
    window = np.sin(np.pi / 2 * np.clip(ramp, 0, 1))
    mix = np.zeros((dsp.LOOP_FRAME_COUNT, 2))
    for index, notes in enumerate(_AURORA_CHORDS):
        mix += np.roll(window, index * chord_sec * dsp.SAMPLE_RATE) * _create_chord(rng, notes)

    chimes = np.zeros_like(mix)
    for start_sec in range(0, dsp.LOOP_SEC, 8):
        bell = rng.uniform(0.3, 0.7) * create_bell(int(rng.choice(_AURORA_CHIME_NOTES)))
        dsp.add_event(chimes, dsp.pan_signal(bell, rng.random()), start_sec + rng.uniform(1, 6))
    return mix + dsp.apply_reverb(rng, chimes, decay_sec=7, wet_gain=0.8)


def create_pad(rng: Generator, root_note: int) -> Signal:
    return _create_chord(rng, tuple(root_note + interval for interval in _PAD_INTERVALS))


def create_bell(note: int) -> Signal:
    time = dsp.create_time_axis(BELL_SEC)
    bell = np.zeros_like(time)
    for ratio, gain, decay_sec in _BELL_MODES:
        beating = 0.8 + 0.2 * np.cos(2 * np.pi * 1.1 * ratio * time)
        mode = np.sin(2 * np.pi * ratio * convert_note_to_hz(note) * time)
        bell += gain * beating * np.exp(-time / decay_sec) * mode
    bell *= np.interp(time, [0, 0.015, BELL_SEC - 3, BELL_SEC], [0, 1, 1, 0])
    return bell


def convert_note_to_hz(midi_note: int) -> float:
    return 440 * 2 ** ((midi_note - 69) / 12)


def _create_chord(rng: Generator, notes: tuple[int, ...]) -> Signal:
    chord = np.zeros((dsp.LOOP_FRAME_COUNT, 2))
    for index, note in enumerate(notes):
        frequency_hz = convert_note_to_hz(note)
        tone = _create_chorused_tone(rng, frequency_hz) + 0.15 * dsp.create_tone(
            rng, 2 * frequency_hz
        )
        chord += 0.75**index * (0.5 + 0.5 * dsp.create_modulator(rng, period_sec=16)) * tone
    return dsp.normalize_rms(chord)


def _create_chorused_tone(rng: Generator, frequency_hz: float) -> Signal:
    """A stereo sine that beats slowly against a differently detuned copy in each channel."""
    detuned = [
        dsp.create_tone(rng, frequency_hz + sign * rng.uniform(0.06, 0.2)) for sign in (-1, 1)
    ]
    return dsp.create_tone(rng, frequency_hz) + 0.25 * np.hstack(detuned)
