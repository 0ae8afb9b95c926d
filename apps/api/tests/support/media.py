"""Builds small media directories without audio tools."""

import json
from pathlib import Path

from stillmere_api.media.publisher import MeditationDetails, SourceFiles, publish_meditation

FREE_IDS = ["dawn", "noon", "dusk"]
WEBP_BYTES = b"RIFF\x04\x00\x00\x00WEBP"
# 115 silent frames at 128 kb/s and 44.1 kHz last 3 s.
MP3_BYTES = b"\xff\xfb\x90\x00".ljust(417, b"\x00") * 115


def build_flac(duration_sec):
    """A FLAC header that declares 16-bit mono audio at 8 kHz."""
    stream_format = (8000 << 44) | (15 << 36) | round(duration_sec * 8000)
    return b"fLaC\x80\x00\x00\x22" + bytes(10) + stream_format.to_bytes(8) + bytes(16)


def build_captions(*intervals):
    cues = [{"startSec": start, "endSec": end, "text": "Breathe."} for start, end in intervals]
    return json.dumps({"cues": cues}).encode()


class MediaStorage:
    """A media directory that starts with the three 60-second meditations of FREE_IDS."""

    def __init__(self, root_directory: Path):
        self._root_directory = root_directory
        self.directory = root_directory / "storage"
        self.directory.mkdir()
        self.catalogue_file = self.directory / "catalogue.json"
        for meditation_id in FREE_IDS:
            self.add_meditation(meditation_id, premium=False)

    def write_source(self, filename, content):
        path = self._root_directory / filename
        path.write_bytes(content)
        return path

    def add_meditation(self, meditation_id, audio=None, artwork=None, captions=None, **details):
        return self.update_meditation(
            meditation_id,
            audio or self.write_source("default.flac", build_flac(60)),
            artwork or self.write_source("default.webp", WEBP_BYTES),
            captions or self.write_source("default.json", build_captions((0, 1))),
            **{"title": "Title", "description": "Description.", "category": "focus"} | details,
        )

    def update_meditation(self, meditation_id, audio=None, artwork=None, captions=None, **details):
        return publish_meditation(
            self.directory,
            MeditationDetails(id=meditation_id, **details),
            SourceFiles(audio, artwork, captions),
        )

    def edit_entry(self, index, **fields):
        """Change catalogue.json in place, as a text editor would."""
        document = json.loads(self.catalogue_file.read_bytes())
        document["meditations"][index] |= fields
        self.catalogue_file.write_text(json.dumps(document))

    def read_files(self):
        return {path: path.read_bytes() for path in self.directory.rglob("*") if path.is_file()}
