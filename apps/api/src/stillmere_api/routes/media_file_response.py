from fastapi.responses import FileResponse, JSONResponse
from starlette.types import Message, Receive, Scope, Send

from stillmere_api.errors import ErrorCode
from stillmere_api.schemas.errors import ErrorDetail, ErrorResponse

_RANGE_ERROR = ErrorResponse(
    error=ErrorDetail(
        code=ErrorCode.REQUEST_INVALID, message="The Range header is malformed or outside the file."
    )
)


class _RangeRejectedError(Exception):
    pass


class MediaFileResponse(FileResponse):
    """Reports a rejected Range header in the API's error format; Starlette sends plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_unless_rejected(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] in {400, 416}:
                raise _RangeRejectedError
            await send(message)

        try:
            await super().__call__(scope, receive, send_unless_rejected)
        except _RangeRejectedError:
            headers = {"Content-Range": f"bytes */{self.headers['Content-Length']}"}
            response = JSONResponse(_RANGE_ERROR.model_dump(exclude_none=True), 416, headers)
            await response(scope, receive, send)
