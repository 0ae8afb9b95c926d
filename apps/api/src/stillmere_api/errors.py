"""The failures that the API reports. No message contains a value from the request."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    REQUEST_INVALID = auto()
    BODY_TOO_LARGE = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    TOKEN_INVALID = auto()
    TOKEN_EXPIRED = auto()
    ACCOUNT_DELETED = auto()
    CREDENTIALS_INVALID = auto()
    CODE_INVALID = auto()
    RATE_LIMITED = auto()
    MODEL_UNAVAILABLE = auto()
    MODEL_TIMEOUT = auto()
    MODEL_REFUSED = auto()
    MODEL_INTERRUPTED = auto()
    MODEL_OUTPUT_INVALID = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    MEDIA_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    """An expected failure. `middleware.error_responses` maps `code` to the HTTP response."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code


class RateLimitError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED)
        self.retry_after_seconds = retry_after_seconds
