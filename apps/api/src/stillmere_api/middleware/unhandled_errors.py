import logging

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stillmere_api.errors import ErrorCode
from stillmere_api.logs import format_redacted_traceback
from stillmere_api.middleware.error_responses import build_error_response

logger = logging.getLogger(__name__)


class UnhandledErrorMiddleware:
    """Stops exceptions before they reach Uvicorn, which would log their messages."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        has_started = False

        async def send_message(message: Message) -> None:
            nonlocal has_started
            has_started = True
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        except Exception as error:
            logger.error("Unhandled %s", format_redacted_traceback(error))
            if not has_started:
                await build_error_response(ErrorCode.INTERNAL_ERROR)(scope, receive, send)
