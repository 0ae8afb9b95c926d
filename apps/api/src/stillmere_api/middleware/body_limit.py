from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from stillmere_api.errors import ErrorCode
from stillmere_api.middleware.error_responses import build_error_response

MAX_BODY_BYTES = 1_000_000


class BodyLimitMiddleware:
    """Starlette's limit, except that it answers an oversized Content-Length in JSON, not text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and _get_content_length(scope) > MAX_BODY_BYTES:
            await build_error_response(ErrorCode.BODY_TOO_LARGE)(scope, receive, send)
        else:
            await self._app(scope, receive, send)


def _get_content_length(scope: Scope) -> int:
    return int(Headers(scope=scope).get("content-length", 0))
