import logging
import traceback


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")


def format_redacted_traceback(error: BaseException) -> str:
    """Return the types and frames of `error` and its causes, without their messages.

    The messages of pydantic, aiohttp and SQLAlchemy exceptions contain request values.
    """
    frames = "".join(traceback.format_tb(error.__traceback__))
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    details = "".join(f"Caused by {format_redacted_traceback(cause)}" for cause in causes if cause)
    return f"{type(error).__qualname__}\n{frames}{details}"
