from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_mailer import ConsoleMailer
from dev.settings import DevSettings
from dev.stand_in_model import StandInModel
from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.ai.language_model import LanguageModel
from stillmere_api.app import create_app
from stillmere_api.mailer import Mailer, SmtpMailer


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, _create_language_model(settings), _create_mailer(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "ETag"],
    )
    return app


def _create_language_model(settings: DevSettings) -> LanguageModel:
    if "llm_base_url" in settings.model_fields_set:
        return ChatCompletionsClient(settings)
    print("LLM_BASE_URL is not set: replies come from a scripted stand-in model.", flush=True)
    return StandInModel()


def _create_mailer(settings: DevSettings) -> Mailer:
    if "smtp_host" in settings.model_fields_set:
        return SmtpMailer(settings)
    print("SMTP_HOST is not set: mail is printed to this terminal.", flush=True)
    return ConsoleMailer()
