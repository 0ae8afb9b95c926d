"""Wind, fire and crickets."""

import numpy as np
from numpy.random import Generator

from content import dsp
from content.dsp import Signal


def synthesize_wind(rng: Generator) -> Signal:
    """A stronger gust excites higher bands, and reaches the right channel later."""
    # tanh evens out the gusts, so that no single one marks each repeat of the loop.
    speed = 0.45 + 0.35 * np.tanh(5 * (dsp.create_modulator(rng, period_sec=11) - 0.5))
    speed += 0.15 * dsp.create_modulator(rng, period_sec=1.5)
    gust = 0.3 + 0.7 * np.hstack([speed, np.roll(speed, dsp.SAMPLE_RATE // 2)])
    mix: Signal = (
        0.5 * gust * dsp.create_noise(rng, 60, 400)
        + gust**2 * dsp.create_noise(rng, 350, 1500)
        + 0.7 * gust**3.5 * dsp.create_noise(rng, 1400, 6000)
    )
    for resonant_speed, frequency_hz in ((0.55, 390), (0.66, 470), (0.77, 560), (0.88, 660)):
        resonance = dsp.create_noise(rng, 2, 55, slope_db=0) * dsp.create_tone(rng, frequency_hz)
        mix += 0.35 * gust * np.exp(-(((gust - resonant_speed) / 0.08) ** 2)) * resonance
    return mix


def synthesize_embers(rng: Generator) -> Signal:
    flicker = 0.6 + 0.6 * dsp.create_modulator(rng, period_sec=0.5)
    activity = 0.35 + dsp.create_modulator(rng, period_sec=7)
    flame = flicker * dsp.create_noise(rng, 55, 420)
    hiss = activity**2 * dsp.create_noise(rng, 1500, 6000)
    ticks = dsp.scatter_events(rng, 38, lambda: _create_click(rng, decay_sec=0.0007))
    crackles = dsp.scatter_events(rng, 1.5, lambda: _create_crackle(rng))
    transients = 0.2 * activity * dsp.filter_band(ticks, 1400, 7500, -2)
    transients += 0.2 * dsp.filter_band(crackles, 450, 4200, -2)
    return flame + 0.06 * hiss + dsp.apply_reverb(rng, transients, decay_sec=0.2, wet_gain=0.5)


def synthesize_crickets(rng: Generator) -> Signal:
    crickets = np.zeros((dsp.LOOP_FRAME_COUNT, 2))
    for frequency_hz, interval_sec, position, gain in (
        (2900, 0.75, 0.2, 1.0),
        (3350, 0.6, 0.8, 0.7),
        (3900, 0.96, 0.4, 0.5),
        (4400, 0.5, 0.7, 0.3),
        (2500, 1.2, 0.6, 0.6),
    ):
        chirps = _create_chirp_train(rng, frequency_hz, interval_sec)
        activity = np.clip(2.2 * dsp.create_modulator(rng, period_sec=18) - 0.5, 0, 1)
        crickets += dsp.pan_signal(gain * activity * chirps, position)

    chorus = dsp.create_noise(rng, 20, 220, slope_db=0) * dsp.create_tone(rng, 3100)
    chorus *= 1 + 0.4 * dsp.create_tone(rng, 1.9)
    breeze = (0.6 + 0.6 * dsp.create_modulator(rng, 20)) * dsp.create_noise(rng, 60, 900, -4)
    return (
        dsp.apply_reverb(rng, crickets, decay_sec=0.7, wet_gain=0.5) + 0.05 * chorus + 0.2 * breeze
    )


def _create_click(rng: Generator, decay_sec: float) -> Signal:
    time = dsp.create_time_axis(7 * decay_sec)
    click: Signal = rng.uniform(-1, 1, time.shape) * np.exp(-time / decay_sec)
    return click


def _create_crackle(rng: Generator) -> Signal:
    crackle = np.zeros_like(dsp.create_time_axis(0.3))
    for start_sec in rng.uniform(0, 0.25, rng.integers(1, 7)):
        click = _create_click(rng, decay_sec=rng.uniform(0.001, 0.005))
        dsp.add_event(crackle, rng.uniform(0.4, 1) * click, start_sec)
    return crackle


def _create_chirp_train(rng: Generator, frequency_hz: float, interval_sec: float) -> Signal:
    """Chirps of three or four pulses, about `interval_sec` apart."""
    pulse_sec = rng.uniform(0.03, 0.04)
    track = np.zeros((dsp.LOOP_FRAME_COUNT, 1))
    for index in range(round(dsp.LOOP_SEC / interval_sec)):
        time = dsp.create_time_axis(int(rng.integers(3, 5)) * pulse_sec)
        carrier = np.sin(2 * np.pi * frequency_hz * rng.uniform(0.995, 1.005) * time)
        chirp = rng.uniform(0.75, 1) * np.sin(np.pi * time / pulse_sec) ** 4 * carrier
        dsp.add_event(track, chirp, index * interval_sec + rng.normal(0, 0.02))
    return track
