"""All text that instructs the model. The long prompts are the .txt files in this package."""

import json
from collections.abc import Mapping
from importlib.resources import files


def read_prompt(filename: str) -> str:
    return files(__name__).joinpath(filename).read_text(encoding="utf-8").strip()


def encode_prompt_data(data: Mapping[str, object]) -> str:
    """Encode the non-empty values as one line of JSON, so user text cannot pose as prompt text.

    "<" is escaped because model servers parse control tokens such as <|im_end|> in a message.
    """
    present_values = {key: value for key, value in data.items() if value}
    return json.dumps(present_values, ensure_ascii=False).replace("<", r"\u003c")
