"""All text that instructs the model. The long prompts are the .txt files in this package."""

import json
import re
from collections.abc import Mapping
from importlib.resources import files

_CONTROL_TOKEN = re.compile(r"<([^\s<>]+)>")


def read_prompt(filename: str) -> str:
    return files(__name__).joinpath(filename).read_text(encoding="utf-8").strip()


def encode_prompt_data(data: Mapping[str, object]) -> str:
    """Encode the non-empty values as one line of JSON, so user text cannot pose as prompt text.

    "<" is escaped because model servers parse control tokens such as <|im_end|> in a message.
    """
    present_values = {key: value for key, value in data.items() if value}
    return json.dumps(present_values, ensure_ascii=False).replace("<", r"\u003c")


def escape_message_text(text: str) -> str:
    """Use parentheses for the brackets of control tokens (<|im_end|>, [INST]) and of app notes."""
    return _CONTROL_TOKEN.sub(r"(\1)", text).replace("[", "(").replace("]", ")")
