"""Reads hand-edited JSON and reports each problem by field and value."""

import json
import reprlib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from stillmere_api.media.errors import MediaError

ModelT = TypeVar("ModelT", bound=BaseModel)


def read_json_file(path: Path) -> object:
    try:
        return json.loads(path.read_bytes(), object_pairs_hook=_create_unique_mapping)
    except OSError as error:
        raise MediaError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise MediaError(
            f"{path}: invalid encoding at byte {error.start}; save as UTF-8"
        ) from error
    except (ValueError, RecursionError) as error:
        raise MediaError(f"{path}: invalid JSON: {error}") from error


def parse_document(model: type[ModelT], document: object, label: str) -> ModelT:
    """Validate `document`, or raise a MediaError whose problems start with `label`."""
    try:
        return model.model_validate(document)
    except ValidationError as error:
        raise MediaError(*_describe_errors(error, label)) from error


def _create_unique_mapping(pairs: list[tuple[str, object]]) -> dict[str, object]:
    # By default json keeps the last of two equal keys, which would discard an edit silently.
    mapping: dict[str, object] = {}
    for key, value in pairs:
        if key in mapping:
            raise ValueError(f"key {key!r} is repeated, with value {reprlib.repr(value)}")
        mapping[key] = value
    return mapping


def _describe_errors(error: ValidationError, label: str) -> list[str]:
    problems = []
    for detail in error.errors():
        location = ".".join(str(part) for part in detail["loc"])
        message = detail["msg"].removeprefix("Value error, ")
        if not isinstance(detail["input"], dict):
            message += f" (got {reprlib.repr(detail['input'])})"
        problems.append(": ".join(part for part in (label, location, message) if part))
    return problems
