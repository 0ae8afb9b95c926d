from dataclasses import dataclass

from stillmere_api.ai.language_model import LanguageModel
from stillmere_api.clock import Clock
from stillmere_api.db.database import Database
from stillmere_api.mailer import Mailer
from stillmere_api.services.accounts import AccountService
from stillmere_api.services.chat import ChatService
from stillmere_api.services.codes import CodeService
from stillmere_api.services.dreams import DreamService
from stillmere_api.services.hashing import KeyedHasher, PasswordHasher
from stillmere_api.services.rate_limits import RateLimiter
from stillmere_api.services.safety import SafetyService
from stillmere_api.services.sessions import SessionService
from stillmere_api.settings import Settings


@dataclass(frozen=True)
class Services:
    database: Database
    rate_limiter: RateLimiter
    sessions: SessionService
    accounts: AccountService
    safety: SafetyService
    chat: ChatService
    dreams: DreamService


def create_services(
    settings: Settings, language_model: LanguageModel, mailer: Mailer, clock: Clock
) -> Services:
    database = Database(settings.database_url)
    hasher = KeyedHasher(settings.jwt_secret.get_secret_value())
    rate_limiter = RateLimiter(database, hasher, clock)
    sessions = SessionService(database, settings.jwt_secret, clock)
    codes = CodeService(database, mailer, rate_limiter, hasher, clock)
    safety = SafetyService(database, language_model, settings.llm_timeout_seconds, clock)
    return Services(
        database=database,
        rate_limiter=rate_limiter,
        sessions=sessions,
        accounts=AccountService(database, codes, sessions, rate_limiter, PasswordHasher()),
        safety=safety,
        chat=ChatService(language_model, safety, settings.llm_timeout_seconds),
        dreams=DreamService(language_model, safety, settings.llm_timeout_seconds),
    )
