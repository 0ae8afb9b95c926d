"""The file formats that both iOS and Android can open, and checks of a file's content."""

import re
from pathlib import Path

from tinytag import TinyTag, TinyTagException

from stillmere_api.media.errors import MediaError

AUDIO_TYPES = {".m4a": "audio/mp4", ".mp3": "audio/mpeg", ".flac": "audio/flac"}
ARTWORK_TYPES = {
    ".webp": "image/webp",
    ".png": "image/png",
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
}
CAPTIONS_TYPES = {".json": "application/json"}
CONTENT_TYPES = AUDIO_TYPES | ARTWORK_TYPES | CAPTIONS_TYPES

# An .m4a file can also hold Apple Lossless, which Android does not decode.
_AUDIO_CODEC_PREFIXES = AUDIO_TYPES | {".m4a": 'audio/mp4; codecs="mp4a'}
_ARTWORK_SIGNATURES = {
    "image/webp": rb"RIFF....WEBP",
    "image/png": rb"\x89PNG",
    "image/jpeg": rb"\xff\xd8\xff",
}


def read_duration_sec(audio_file: Path) -> int:
    """Return the duration in whole seconds, if the content matches the extension."""
    extension = get_extension(audio_file, AUDIO_TYPES)
    try:
        # Given a file object and no name, tinytag detects the format from the content.
        with audio_file.open("rb") as stream:
            metadata = TinyTag.get(file_obj=stream, tags=False)
    except TinyTagException as error:
        raise MediaError(f"{audio_file}: content is not {extension} audio") from error

    duration_sec = round(metadata.duration or 0)
    if duration_sec < 1:
        raise MediaError(f"{audio_file}: audio is unreadable or shorter than 1 s")
    if not (metadata.mime_type or "").startswith(_AUDIO_CODEC_PREFIXES[extension]):
        raise MediaError(
            f"{audio_file}: content is {metadata.mime_type}; "
            "expected AAC in .m4a, MP3 in .mp3 or FLAC in .flac"
        )
    return duration_sec


def check_artwork(artwork_file: Path) -> None:
    content_type = ARTWORK_TYPES[get_extension(artwork_file, ARTWORK_TYPES)]
    with artwork_file.open("rb") as stream:
        header = stream.read(12)
    if not re.match(_ARTWORK_SIGNATURES[content_type], header, re.DOTALL):
        raise MediaError(f"{artwork_file}: content is not {content_type}")


def get_extension(path: Path, content_types: dict[str, str]) -> str:
    extension = path.suffix.lower()
    if extension not in content_types:
        raise MediaError(f"{path}: extension must be one of {', '.join(content_types)}")
    return extension
