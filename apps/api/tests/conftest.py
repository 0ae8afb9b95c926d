import hypothesis
import pytest
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from dev.settings import DevSettings
from stillmere_api.app import create_app
from stillmere_api.settings import Settings
from tests.support.api import build_auth_headers, create_client, register_account
from tests.support.fakes import FakeClock, FakeLanguageModel, FakeMailer
from tests.support.media import MediaStorage

pytest_plugins = ["tests.support.database_fixtures", "tests.support.server_fixtures"]

hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture
def environment(monkeypatch, tmp_path):
    """A `monkeypatch` that hides the developer's settings variables and .env file."""
    monkeypatch.chdir(tmp_path)
    for name in DevSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    return monkeypatch


@pytest.fixture(autouse=True)
def reduce_argon2_cost(monkeypatch):
    hasher = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)
    monkeypatch.setattr(PasswordHash, "recommended", lambda: PasswordHash([hasher]))


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change `settings`."""
    return {}


@pytest.fixture
def settings_values(request, database_url, settings_overrides):
    request.getfixturevalue("environment")
    return {
        "database_url": database_url,
        "jwt_secret": "test-secret-of-at-least-32-characters",
        "smtp_host": "127.0.0.1",
        "smtp_port": 1025,
        "smtp_sender": "Stillmere <hello@example.com>",
        "llm_base_url": "http://127.0.0.1/v1",
        "llm_model": "test-model",
        **settings_overrides,
    }


@pytest.fixture
def settings(settings_values):
    return Settings(**settings_values)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def language_model():
    return FakeLanguageModel()


@pytest.fixture
def storage(tmp_path):
    return MediaStorage(tmp_path)


@pytest.fixture
async def app(request, settings, language_model, mailer, clock):
    request.getfixturevalue("connection")
    app = create_app(settings, language_model, mailer, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def auth_headers(client, mailer, clock):
    """Registers the account of `CREDENTIALS`, then lets the per-minute limits expire."""
    response = await register_account(client, mailer)
    clock.advance(minutes=1)
    return build_auth_headers(response)


@pytest.fixture
def signed_in_client(client, auth_headers):
    client.headers.update(auth_headers)
    return client
