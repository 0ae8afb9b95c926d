"""Rain, waves and a stream."""

import numpy as np
from numpy.random import Generator

from content import dsp
from content.dsp import Signal


def synthesize_rain(rng: Generator) -> Signal:
    intensity = 0.75 + 0.5 * dsp.create_modulator(rng, period_sec=30)
    distant_rain = dsp.create_noise(rng, 120, 4500)
    impacts = dsp.scatter_events(rng, 260, lambda: rng.standard_normal((24, 1)))
    fine_drops = dsp.scatter_events(rng, 22, lambda: _create_bubble(rng, 1800, 5200))
    large_drops = dsp.scatter_events(rng, 1.6, lambda: _create_bubble(rng, 600, 1700))
    drops = dsp.apply_reverb(rng, 3.5 * fine_drops + 5 * large_drops, decay_sec=0.6, wet_gain=0.4)
    return intensity * (0.5 * distant_rain + 0.25 * dsp.filter_band(impacts, 700, 6000, -2)) + drops


def synthesize_waves(rng: Generator) -> Signal:
    """Each wave rises in the low band, breaks in the middle band and recedes as foam."""
    wave_interval_sec = 12
    swell, breaker, foam = (np.zeros((dsp.LOOP_FRAME_COUNT, 2)) for _ in range(3))
    for nominal_start_sec in range(0, dsp.LOOP_SEC, wave_interval_sec):
        start_sec = nominal_start_sec + rng.uniform(-1.2, 1.2)
        gain = rng.uniform(0.65, 1)
        position = rng.uniform(0.35, 0.65)
        dsp.add_event(swell, dsp.pan_signal(gain * _create_surge(3.5), 0.5), start_sec)
        dsp.add_event(breaker, dsp.pan_signal(gain * _create_surge(2), position), start_sec + 2.5)
        dsp.add_event(foam, dsp.pan_signal(gain * _create_surge(2.6), 1 - position), start_sec + 4)

    bubbles = dsp.normalize_rms(
        dsp.scatter_events(rng, 200, lambda: _create_bubble(rng, 2000, 7000))
    )
    return (
        (0.16 + 0.7 * swell) * dsp.create_noise(rng, 50, 450)
        + (0.04 + breaker) * dsp.create_noise(rng, 250, 2400)
        + (0.02 + foam) * (0.3 * dsp.create_noise(rng, 1600, 7500) + 0.1 * bubbles)
    )


def synthesize_stream(rng: Generator) -> Signal:
    mix = 0.45 * dsp.create_noise(rng, 90, 4500)
    for rate_hz, low_hz, high_hz, gain in (
        (14, 260, 600, 0.7),
        (90, 550, 1500, 1.0),
        (220, 1400, 4200, 0.55),
    ):
        turbulence = 0.35 + dsp.create_modulator(rng, period_sec=0.7)
        mix += gain * turbulence * _create_bubble_layer(rng, rate_hz, low_hz, high_hz)
    return dsp.apply_reverb(rng, mix, decay_sec=0.25, wet_gain=0.35)


def _create_bubble_layer(rng: Generator, rate_hz: float, low_hz: float, high_hz: float) -> Signal:
    bubbles = dsp.scatter_events(rng, rate_hz, lambda: _create_bubble(rng, low_hz, high_hz))
    return dsp.normalize_rms(bubbles)


def _create_bubble(rng: Generator, low_hz: float, high_hz: float) -> Signal:
    """A damped sine whose pitch rises. A smaller bubble is higher and decays faster."""
    frequency_hz = low_hz * (high_hz / low_hz) ** rng.random()
    decay_sec = rng.uniform(9, 18) / frequency_hz
    time = dsp.create_time_axis(6 * decay_sec)
    phase = 2 * np.pi * frequency_hz * time * (1 + rng.uniform(0.02, 0.07) * time / decay_sec)
    bubble: Signal = np.sin(phase) * np.exp(-time / decay_sec) * (1 - np.exp(-time / 0.0006))
    return bubble


def _create_surge(peak_sec: float) -> Signal:
    """An envelope that reaches 1 at `peak_sec` and then decays more slowly."""
    progress = dsp.create_time_axis(6 * peak_sec) / peak_sec
    surge: Signal = (progress * np.exp(1 - progress)) ** 3
    return surge
