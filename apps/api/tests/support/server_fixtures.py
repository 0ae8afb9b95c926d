"""Servers on loopback ports."""

import asyncio
import socket
from contextlib import aclosing
from mailbox import Maildir

import httpx
import pytest
import uvicorn
from aiohttp import test_utils
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import AuthResult

from benchmarks.servers import run_server
from stillmere_api.ai.chat_completions import ChatCompletionsClient
from stillmere_api.settings import LanguageModelSettings
from tests.support.model_server import ModelServer


@pytest.fixture
def model_server():
    return ModelServer()


@pytest.fixture
async def model_listener(model_server):
    async with test_utils.RawTestServer(model_server.handle_request) as listener:
        yield listener


@pytest.fixture
async def model_client(model_listener):
    """The production client, connected to `model_server`."""
    base_url = str(model_listener.make_url("/v1"))
    settings = LanguageModelSettings(
        llm_base_url=base_url, llm_model="test-model", llm_api_key="test-key"
    )
    async with aclosing(ChatCompletionsClient(settings)) as client:
        yield client


@pytest.fixture
def inbox(settings, tmp_path):
    """Starts an SMTP server at the address in `settings`, and returns what it receives."""

    def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"secret"), handled=False)

    controller = Controller(
        Mailbox(tmp_path / "inbox"),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        ready_timeout=60,
        authenticator=authenticate_login,
        auth_require_tls=False,
    )
    controller.start()
    yield Maildir(tmp_path / "inbox")
    controller.stop()


@pytest.fixture
async def live_client(app, auth_headers):
    """A signed-in client that reaches `app` through Uvicorn, so responses are not buffered."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        server_task = asyncio.create_task(server.serve([listener]))
        async with _create_http_client(base_url, auth_headers) as client:
            yield client
        server.should_exit = True
        await server_task


@pytest.fixture
async def api_server(settings_values, model_listener):
    """The production entry point in its own process, connected to `model_server`."""
    values = {**settings_values, "llm_base_url": model_listener.make_url("/v1")}
    variables = {name.upper(): str(value) for name, value in values.items()}
    async with run_server("stillmere_api.main:app", variables) as server:
        yield server


@pytest.fixture
async def process_client(api_server, auth_headers):
    async with _create_http_client(api_server.url, auth_headers) as client:
        yield client


def _create_http_client(base_url, headers):
    return httpx.AsyncClient(base_url=base_url, headers=headers, timeout=60, trust_env=False)
