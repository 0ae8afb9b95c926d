from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.common import IntentionsSummary, MemoryNotes, NonBlankText
from stillmere_api.schemas.dreams import DreamContext


class TimeOfDay(StrEnum):
    MORNING = auto()
    AFTERNOON = auto()
    EVENING = auto()
    NIGHT = auto()


class Perspective(StrEnum):
    BALANCED = auto()
    PERSON_CENTRED = auto()
    PSYCHOANALYTIC = auto()
    JUNGIAN = auto()


class UserMessage(ApiModel):
    role: Literal["user"]
    text: NonBlankText = Field(max_length=2000)
    mood: int | None = Field(default=None, ge=1, le=5, description="1 is the lowest mood.")


class AssistantMessage(ApiModel):
    role: Literal["assistant"]
    text: str = Field(min_length=1, max_length=8000)


HistoryMessage = Annotated[UserMessage | AssistantMessage, Field(discriminator="role")]


def _require_user_message(messages: list[HistoryMessage]) -> list[HistoryMessage]:
    if not any(message.role == "user" for message in messages):
        raise ValueError("messages must contain a message with role 'user'")
    return messages


History = Annotated[
    list[HistoryMessage],
    Field(min_length=1, max_length=20, description="Oldest first, with at least one user message."),
    AfterValidator(_require_user_message),
]


class ChatRequest(ApiModel):
    # Declared before `messages`, whose validator reads it.
    is_continuation: bool = Field(
        default=False,
        description="If true, the last message is the assistant's partial reply, which the "
        "response continues. Otherwise the last message is the user's.",
    )
    messages: History
    intentions_summary: IntentionsSummary
    time_of_day: TimeOfDay
    dream: DreamContext | None = None
    memory_notes: MemoryNotes = Field(default_factory=list)
    perspective: Perspective = Perspective.BALANCED

    @field_validator("messages")
    @classmethod
    def _check_last_role(
        cls, messages: list[HistoryMessage], info: ValidationInfo
    ) -> list[HistoryMessage]:
        expected_role = "assistant" if info.data.get("is_continuation") else "user"
        if messages[-1].role != expected_role:
            raise ValueError(f"the last of messages must have role '{expected_role}'")
        return messages
