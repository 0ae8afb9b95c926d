from typing import Annotated, Literal

from pydantic import Field, RootModel

from stillmere_api.errors import ErrorCode
from stillmere_api.schemas.base import ApiModel


class ChatDeltaEvent(ApiModel):
    type: Literal["delta"]
    text: str


class ChatDoneEvent(ApiModel):
    type: Literal["done"]
    flagged: bool


class ChatErrorEvent(ApiModel):
    type: Literal["error"]
    code: ErrorCode


AnyChatEvent = ChatDeltaEvent | ChatDoneEvent | ChatErrorEvent


class ChatEvent(RootModel[Annotated[AnyChatEvent, Field(discriminator="type")]]):
    """The JSON in one `data` field. A stream is deltas, then one `done` or one `error`."""
