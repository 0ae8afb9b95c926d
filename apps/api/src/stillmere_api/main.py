"""The production entry point: `uvicorn stillmere_api.main:app`."""

from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.app import create_app
from stillmere_api.logs import configure_logging
from stillmere_api.mailer import SmtpMailer
from stillmere_api.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, ChatCompletionsClient(settings), SmtpMailer(settings))
