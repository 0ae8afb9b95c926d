"""Decoding, encoding and loudness measurement through the ffmpeg executable."""

import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from content.dsp import SAMPLE_RATE, Signal

_COMMAND = ["ffmpeg", "-hide_banner", "-nostats", "-y"]
_MP4_OPTIONS = ["-movflags", "+faststart", "-fflags", "+bitexact"]
_FRAMES_PER_AAC_PACKET = 1024
_MARGIN_PACKET_COUNT = 48


@dataclass(frozen=True)
class Loudness:
    integrated_lufs: float
    true_peak_dbtp: float


def decode_audio(path: Path, channel_count: int, audio_filter: str = "anull") -> Signal:
    result = _run_ffmpeg(["-i", str(path), "-af", audio_filter, *_format_pcm(channel_count), "-"])
    return np.frombuffer(result.stdout, "<f8").reshape(-1, channel_count)


def measure_loudness(signal: Signal) -> Loudness:
    """Measure as EBU R 128 specifies."""
    result = _pipe_signal(signal, ["-af", "ebur128=peak=true:framelog=verbose", "-f", "null", "-"])
    integrated_lufs, true_peak_dbtp = re.findall(r"(?:I|Peak): +(\S+)", result.stderr.decode())[-2:]
    return Loudness(float(integrated_lufs), float(true_peak_dbtp))


def normalize_loudness(signal: Signal, target_lufs: float) -> Signal:
    # The meter's range ends at +10 LUFS, which a raw synthesized mix can exceed.
    scaled = signal / float(np.abs(signal).max())
    gain_db = target_lufs - measure_loudness(scaled).integrated_lufs
    return scaled * 10 ** (gain_db / 20)


def encode_narration(signal: Signal, path: Path) -> None:
    _pipe_signal(signal, ["-c:a", "aac", "-ar", "24000", "-b:a", "38k", *_MP4_OPTIONS, str(path)])


def encode_aac_loop(signal: Signal, path: Path) -> None:
    """Encode so that the decoded end continues into the decoded start.

    Each AAC packet overlaps the previous one. The file therefore starts with a copy of its last
    packets, which the MP4 edit list hides, and the encoder sees wrapped margins instead of edges.
    """
    margin_frame_count = _MARGIN_PACKET_COUNT * _FRAMES_PER_AAC_PACKET
    wrapped = np.pad(signal, ((margin_frame_count, margin_frame_count), (0, 0)), mode="wrap")
    # With noise substitution, two copies of a packet would decode differently.
    encoder_options = ["-c:a", "aac", "-b:a", "96k", "-aac_pns", "0", "-cutoff", "12000"]
    packets = _split_adts(_pipe_signal(wrapped, [*encoder_options, "-f", "adts", "-"]).stdout)

    # The encoder's first packet is priming.
    loop_packets = packets[1 + _MARGIN_PACKET_COUNT : -_MARGIN_PACKET_COUNT]
    stream = b"".join(loop_packets[-_MARGIN_PACKET_COUNT:] + loop_packets)
    edit_options = ["-output_ts_offset", str(-margin_frame_count / SAMPLE_RATE), *_MP4_OPTIONS]
    _run_ffmpeg(["-f", "aac", "-i", "-", "-c:a", "copy", *edit_options, str(path)], stream)


def encode_flac_loop(signal: Signal, path: Path) -> None:
    _pipe_signal(signal, ["-sample_fmt", "s16", "-compression_level", "8", str(path)])


def _split_adts(stream: bytes) -> list[bytes]:
    packets = []
    offset = 0
    while offset < len(stream):
        # Bits 30 to 42 of an ADTS header hold the packet's length.
        length = (int.from_bytes(stream[offset + 3 : offset + 6]) >> 5) & 0x1FFF
        packets.append(stream[offset : offset + length])
        offset += length
    return packets


def _format_pcm(channel_count: int) -> list[str]:
    return ["-f", "f64le", "-ar", str(SAMPLE_RATE), "-ac", str(channel_count)]


def _pipe_signal(signal: Signal, output_arguments: list[str]) -> subprocess.CompletedProcess[bytes]:
    arguments = [*_format_pcm(signal.shape[1]), "-i", "-", *output_arguments]
    return _run_ffmpeg(arguments, signal.astype("<f8").tobytes())


def _run_ffmpeg(arguments: list[str], stdin: bytes = b"") -> subprocess.CompletedProcess[bytes]:
    result = subprocess.run([*_COMMAND, *arguments], input=stdin, capture_output=True, check=False)
    if result.returncode != 0:
        raise RuntimeError(f"ffmpeg {' '.join(arguments)} failed:\n{result.stderr.decode()}")
    return result
