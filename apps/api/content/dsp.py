"""Signal generators that are periodic over LOOP_SEC, so any mix of them loops without a seam."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy.ndimage import maximum_filter1d, uniform_filter1d

# Shape: (frame_count, channel_count).
Signal = NDArray[np.float64]

SAMPLE_RATE = 48_000
# A multiple of 8 s is a whole number of 1024-sample AAC frames at 48 kHz.
LOOP_SEC = 120
LOOP_FRAME_COUNT = LOOP_SEC * SAMPLE_RATE


def create_time_axis(duration_sec: float = LOOP_SEC) -> Signal:
    return np.arange(round(duration_sec * SAMPLE_RATE), dtype=np.float64)[:, None] / SAMPLE_RATE


def normalize_rms(signal: Signal) -> Signal:
    return signal / float(np.sqrt(np.mean(signal**2)))


def limit_peaks(signal: Signal, ceiling: float) -> Signal:
    """Apply a look-ahead limiter whose gain moves over 10 ms."""
    window_size = SAMPLE_RATE // 100 + 1
    peaks = maximum_filter1d(np.abs(signal).max(axis=1), window_size, mode="wrap")
    gain: Signal = uniform_filter1d(ceiling / peaks.clip(min=ceiling), window_size, mode="wrap")
    return signal * gain[:, None]


def filter_band(signal: Signal, low_hz: float, high_hz: float, slope_db: float = 0) -> Signal:
    """Apply a circular band-pass tilted by `slope_db` per octave. The result has unit RMS."""
    frequencies = np.fft.rfftfreq(len(signal), 1 / SAMPLE_RATE).clip(min=1)[:, None]
    attenuation = (1 + (low_hz / frequencies) ** 6) * (1 + (frequencies / high_hz) ** 6)
    response = frequencies ** (slope_db / 6.02) / np.sqrt(attenuation)
    return normalize_rms(np.fft.irfft(np.fft.rfft(signal, axis=0) * response, len(signal), axis=0))


def create_noise(rng: Generator, low_hz: float, high_hz: float, slope_db: float = -3) -> Signal:
    """Create stereo noise of unit RMS whose channels are partly correlated."""
    noise = rng.standard_normal((LOOP_FRAME_COUNT, 2))
    return filter_band(noise + 0.25 * noise[:, ::-1], low_hz, high_hz, slope_db)


def create_modulator(rng: Generator, period_sec: float) -> Signal:
    """Create a smooth random mono signal from 0 to 1 that varies over about `period_sec`."""
    cycle_count = LOOP_SEC / period_sec
    harmonics = np.arange(round(3 * cycle_count))
    phases = np.exp(2j * np.pi * rng.random(len(harmonics)))
    curve = np.fft.irfft(np.exp(-((harmonics / cycle_count) ** 2)) * phases, LOOP_FRAME_COUNT)
    return (curve[:, None] - float(curve.min())) / float(np.ptp(curve))


def create_tone(rng: Generator, frequency_hz: float) -> Signal:
    """Create a mono sine, with `frequency_hz` rounded to whole cycles per loop."""
    periodic_hz = round(frequency_hz * LOOP_SEC) / LOOP_SEC
    return np.sin(2 * np.pi * (periodic_hz * create_time_axis() + rng.random()))


def pan_signal(signal: Signal, position: float | Signal) -> Signal:
    """Pan a mono signal at constant power; `position` runs from 0 (left) to 1 (right)."""
    angle = position * np.pi / 2
    return np.hstack([signal * np.cos(angle), signal * np.sin(angle)])


def add_event(track: Signal, event: Signal, start_sec: float) -> None:
    """Mix `event` into `track` in place, wrapping past the last frame."""
    track[(round(start_sec * SAMPLE_RATE) + np.arange(len(event))) % len(track)] += event


def scatter_events(rng: Generator, rate_hz: float, create_event: Callable[[], Signal]) -> Signal:
    """Mix mono events at random times and pan positions, with gains from 0.1 to 1."""
    track = np.zeros((LOOP_FRAME_COUNT, 2))
    for start_sec in rng.uniform(0, LOOP_SEC, round(rate_hz * LOOP_SEC)):
        gain = 10 ** rng.uniform(-1, 0)
        add_event(track, pan_signal(gain * create_event(), rng.uniform(0.1, 0.9)), start_sec)
    return track


def apply_reverb(rng: Generator, signal: Signal, decay_sec: float, wet_gain: float) -> Signal:
    """Convolve circularly with noise that falls by 60 dB in `decay_sec`."""
    response = rng.standard_normal(signal.shape) * 10 ** (-3 * create_time_axis() / decay_sec)
    response /= np.linalg.norm(response, axis=0)
    spectrum = np.fft.rfft(signal, axis=0) * np.fft.rfft(response, axis=0)
    return signal + wet_gain * np.fft.irfft(spectrum, axis=0)
