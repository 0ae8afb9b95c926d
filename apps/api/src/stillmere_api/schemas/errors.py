from pydantic import Field

from stillmere_api.errors import ErrorCode
from stillmere_api.schemas.base import ApiModel


class ErrorDetail(ApiModel):
    code: ErrorCode
    message: str
    fields: list[str] | None = Field(
        default=None, description="With `request_invalid`: the paths of the invalid fields."
    )


class ErrorResponse(ApiModel):
    error: ErrorDetail
