from enum import StrEnum, auto

from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.chat import History


class ModerationCategory(StrEnum):
    NONE = auto()
    SELF_HARM = auto()
    VIOLENCE = auto()


class ReportReason(StrEnum):
    HARMFUL = auto()
    MEDICAL_ADVICE = auto()
    INACCURATE = auto()
    INAPPROPRIATE = auto()
    OTHER = auto()


class ModerationRequest(ApiModel):
    messages: History


class ModerationResult(ApiModel):
    category: ModerationCategory


class ReportRequest(ApiModel):
    reason_code: ReportReason
