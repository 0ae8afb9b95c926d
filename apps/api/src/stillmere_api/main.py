"""The production entry point: `uvicorn stillmere_api.main:app`."""

import logging

from uvicorn.config import STARTUP_FAILURE

from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.app import create_app
from stillmere_api.logs import configure_logging
from stillmere_api.mailer import SmtpMailer
from stillmere_api.settings import Settings, load_settings

configure_logging()
try:
    settings = load_settings(Settings)
except SystemExit as error:
    logging.getLogger(__name__).critical(error)
    # Uvicorn restarts a worker that exits with any other status.
    raise SystemExit(STARTUP_FAILURE) from None
app = create_app(settings, ChatCompletionsClient(settings), SmtpMailer(settings))
