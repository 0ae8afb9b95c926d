"""The parts of a chat-completions response that are used. Reasoning fields are never read."""

from pydantic import AliasChoices, BaseModel, Field, ValidationError

from stillmere_api.ai.language_model import OutputT
from stillmere_api.errors import ApiError, ErrorCode


class _Message(BaseModel, frozen=True):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: _Message = Field(default=_Message(), validation_alias=AliasChoices("delta", "message"))
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: tuple[Choice, ...] = ()
    error: object = None


def parse_output(source: str | bytes, output_type: type[OutputT]) -> OutputT:
    try:
        return output_type.model_validate_json(source)
    except ValidationError:
        raise ApiError(ErrorCode.MODEL_OUTPUT_INVALID) from None


def parse_choice(payload: bytes) -> Choice:
    """Parse a completion or one streamed chunk. A usage chunk gives an empty `Choice`."""
    completion = parse_output(payload, _Completion)
    if completion.error is not None:
        raise ApiError(ErrorCode.MODEL_INTERRUPTED)
    choice = completion.choices[0] if completion.choices else Choice()
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ApiError(ErrorCode.MODEL_REFUSED)
    return choice
