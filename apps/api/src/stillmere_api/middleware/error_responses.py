"""Maps every failure to an `ErrorResponse`."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from stillmere_api.errors import ApiError, ErrorCode, RateLimitError
from stillmere_api.schemas.errors import ErrorDetail, ErrorResponse

_STATUS_AND_MESSAGE = {
    ErrorCode.REQUEST_INVALID: (422, "The request has missing or invalid fields."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body exceeds 1 MB."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The path does not support this method."),
    ErrorCode.TOKEN_INVALID: (401, "The bearer token is missing, malformed or revoked."),
    ErrorCode.TOKEN_EXPIRED: (401, "The bearer token has expired."),
    ErrorCode.ACCOUNT_DELETED: (401, "The bearer token's account has been deleted."),
    ErrorCode.CREDENTIALS_INVALID: (401, "The email address or password is incorrect."),
    ErrorCode.CODE_INVALID: (400, "The code is incorrect, expired or already used."),
    ErrorCode.RATE_LIMITED: (429, "A rate limit is exceeded. Retry-After gives the delay."),
    ErrorCode.MODEL_UNAVAILABLE: (503, "The language model is unavailable."),
    ErrorCode.MODEL_TIMEOUT: (504, "The language model timed out."),
    ErrorCode.MODEL_REFUSED: (502, "The language model refused the request."),
    ErrorCode.MODEL_INTERRUPTED: (502, "The language model's output is incomplete."),
    ErrorCode.MODEL_OUTPUT_INVALID: (502, "The language model's output is invalid."),
    ErrorCode.DATABASE_UNAVAILABLE: (503, "The database is unavailable."),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The email could not be delivered."),
    ErrorCode.MEDIA_UNAVAILABLE: (503, "The media storage is unavailable."),
    ErrorCode.INTERNAL_ERROR: (500, "An unexpected error occurred."),
}

_CODE_BY_FRAMEWORK_STATUS = {
    400: ErrorCode.REQUEST_INVALID,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(
    code: ErrorCode, *, fields: list[str] | None = None, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    status_code, message = _STATUS_AND_MESSAGE[code]
    body = ErrorResponse(error=ErrorDetail(code=code, message=message, fields=fields))
    response = JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
    if status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code)

    @app.exception_handler(RateLimitError)
    async def handle_rate_limit_error(_: Request, error: RateLimitError) -> JSONResponse:
        headers = {"Retry-After": str(error.retry_after_seconds)}
        return build_error_response(error.code, headers=headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INTERNAL_ERROR)
        return build_error_response(code, headers=error.headers)

    # The default handler echoes the invalid values, including passwords.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {_format_field_path(item["type"], item["loc"]) for item in error.errors()}
        return build_error_response(ErrorCode.REQUEST_INVALID, fields=sorted(fields))


def _format_field_path(error_type: str, location: tuple[str | int, ...]) -> str:
    source, *path = location
    # For malformed JSON, `path` is a character offset.
    return ".".join(map(str, path)) if path and error_type != "json_invalid" else str(source)
