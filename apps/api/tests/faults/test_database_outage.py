import asyncio

import pytest
from sqlalchemy import func, make_url, select

from stillmere_api.db import user_sessions
from tests.support.api import CREDENTIALS, build_chat_body, get_error, parse_events
from tests.support.database_proxy import DatabaseProxy
from tests.support.model_server import encode_chunk


@pytest.fixture
async def proxy(connection, unused_tcp_port):
    proxy = DatabaseProxy(unused_tcp_port, connection.connection.driver_connection.info)
    await proxy.start_listening()
    yield proxy
    await proxy.stop_listening()


@pytest.fixture
def settings_overrides(database_url, proxy):
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port, query={})
    return {"database_url": url.render_as_string(hide_password=False)}


@pytest.fixture
def language_model(model_client):
    return model_client


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health"), ("POST", "/auth/signin"), ("POST", "/auth/refresh")]
)
async def test_request_during_an_outage_gets_503(signed_in_client, proxy, method, path):
    await proxy.stop_listening()

    response = await signed_in_client.request(method, path, json=CREDENTIALS)

    assert get_error(response) == (503, "database_unavailable")


async def test_outage_is_logged_by_setting_name(client, proxy, caplog):
    await proxy.stop_listening()

    await client.get("/health")

    assert "DATABASE_URL" in caplog.text


async def test_first_request_after_a_restart_succeeds(signed_in_client, proxy):
    await proxy.stop_listening()
    await proxy.start_listening()

    response = await signed_in_client.post("/auth/refresh")

    assert response.status_code == 200


async def test_terminated_connection_is_replaced(app, client, connection):
    async with app.state.services.database.open_connection() as pooled_connection:
        backend_id = await pooled_connection.scalar(select(func.pg_backend_pid()))
    connection.execute(select(func.pg_terminate_backend(backend_id, 60_000)))

    response = await client.get("/health")

    assert response.status_code == 200


async def test_code_stays_valid_after_a_restart_during_verification(
    client, mailer, proxy, monkeypatch
):
    insert_session = user_sessions.insert_session

    async def restart_and_insert_session(*arguments):
        monkeypatch.setattr(user_sessions, "insert_session", insert_session)
        await proxy.stop_listening()
        await proxy.start_listening()
        return await insert_session(*arguments)

    monkeypatch.setattr(user_sessions, "insert_session", restart_and_insert_session)
    await client.post("/auth/signup", json=CREDENTIALS)
    body = {**CREDENTIALS, "code": mailer.find_last_code()}

    responses = [await client.post("/auth/verify", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]


async def test_open_stream_finishes_during_an_outage(live_client, model_server, proxy):
    resume_event = asyncio.Event()
    model_server.stream_steps = [resume_event, encode_chunk("stop", content="Hello")]

    async with live_client.stream("POST", "/chat", json=build_chat_body()) as response:
        await proxy.stop_listening()
        resume_event.set()
        await response.aread()

    assert parse_events(response)[-1] == {"type": "done", "flagged": False}
