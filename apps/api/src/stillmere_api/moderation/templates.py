"""Fixed replies that replace the model's reply to a flagged message."""

from importlib.resources import files

from pydantic import TypeAdapter

from stillmere_api.moderation.rules import CrisisCategory

_TEMPLATES = TypeAdapter(dict[CrisisCategory, str]).validate_json(
    files("stillmere_api.moderation").joinpath("templates.json").read_bytes()
)


def get_reply_template(category: CrisisCategory) -> str:
    """Return the supportive reply for `category`."""
    return _TEMPLATES[category]
