"""Measures the decoded audio of every published meditation: `python -m content.measure`."""

from pathlib import Path

import numpy as np
import typer
from scipy.signal import butter, sosfilt

from content import ffmpeg, targets
from content.dsp import SAMPLE_RATE, Signal
from content.manifest import MEDIA_DIRECTORY
from stillmere_api.media.catalogue import read_catalogue
from stillmere_api.schemas.media import Meditation, MeditationKind

_WINDOW_FRAME_COUNT = 240
_CLICK_BAND_LOW_HZ = 16_000


def measure_library(media_directory: Path = MEDIA_DIRECTORY) -> None:
    """Print a Markdown table, and exit with status 1 if a file misses a target."""
    print("| Meditation | Seconds | MB | LUFS | dBTP | Seam (dB) |")
    print("|---|--:|--:|--:|--:|--:|")
    entries = read_catalogue(media_directory)
    failed_ids = [entry.id for entry in entries if not _report_entry(media_directory, entry)]
    if failed_ids:
        raise SystemExit(f"Outside the targets: {', '.join(failed_ids)}")


def measure_seam_db(loop: Signal) -> float:
    """Compare click energy at the loop point with the 99th percentile of the whole loop."""
    # A click is broadband, so it stands out above the soundscapes' own spectrum.
    high_pass = butter(12, _CLICK_BAND_LOW_HZ, "highpass", fs=SAMPLE_RATE, output="sos")
    seam_index = len(loop) // _WINDOW_FRAME_COUNT // 2
    rotated = np.roll(loop, round((seam_index + 0.5) * _WINDOW_FRAME_COUNT), axis=0)
    energy = (sosfilt(high_pass, rotated, axis=0) ** 2).sum(axis=1)
    window_energy = np.add.reduceat(energy, np.arange(0, len(energy), _WINDOW_FRAME_COUNT))
    return float(10 * np.log10(window_energy[seam_index] / np.percentile(window_energy, 99)))


def _report_entry(media_directory: Path, entry: Meditation) -> bool:
    """Print the entry's row, and return whether it meets every target."""
    is_loop = entry.kind is MeditationKind.AMBIENT
    signal = ffmpeg.decode_audio(media_directory / entry.audio_path, 2 if is_loop else 1)
    loudness = ffmpeg.measure_loudness(signal)
    seam_db = measure_seam_db(signal) if is_loop else None
    print(
        f"| {entry.id} | {len(signal) / SAMPLE_RATE:.1f} | {entry.audio_size_bytes / 1e6:.2f} "
        f"| {loudness.integrated_lufs} | {loudness.true_peak_dbtp} "
        f"| {'' if seam_db is None else f'{seam_db:+.1f}'} |"
    )
    target_lufs = targets.AMBIENT_LUFS if is_loop else targets.GUIDED_LUFS
    return (
        abs(loudness.integrated_lufs - target_lufs) <= targets.LOUDNESS_TOLERANCE_LU
        and loudness.true_peak_dbtp <= targets.MAX_TRUE_PEAK_DBTP
        and (seam_db is None or seam_db <= targets.MAX_SEAM_DB)
    )


if __name__ == "__main__":
    typer.run(measure_library)
