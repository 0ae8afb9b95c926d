"""Sends marker text through Uvicorn and the production model client, then looks for it."""

import json
import logging
from unittest.mock import Mock

import pytest

from tests.support.api import CRISIS_TEXT, EMAIL, PASSWORD, build_chat_body, build_dream_body
from tests.support.fakes import INTERPRETATION
from tests.support.model_server import DISCONNECT, encode_chunk, encode_completion, encode_event

MARKER = "private-marker-7f3a"
CHAT_BODY = build_chat_body(MARKER, memoryNotes=[MARKER], intentionsSummary=MARKER)
DREAM_BODY = build_dream_body(description=f"I dreamt of {MARKER}", lifeContext=MARKER)
AI_REQUESTS = [
    ("/chat", CHAT_BODY),
    ("/chat/moderate", CHAT_BODY),
    ("/dreams/interpret", DREAM_BODY),
]


@pytest.fixture
def language_model(model_client):
    return model_client


@pytest.fixture
def read_retained_text(caplog, dump_database):
    """Returns the log, at the most verbose level, and the database's rows."""
    caplog.set_level(logging.DEBUG)
    return lambda: caplog.text + dump_database()


async def test_reply_is_not_retained(live_client, model_server, read_retained_text):
    model_server.stream_steps = [encode_chunk("stop", content=MARKER)]

    response = await live_client.post("/chat", json=CHAT_BODY)

    assert MARKER in response.text
    assert MARKER not in read_retained_text()


async def test_interpretation_is_not_retained(live_client, model_server, read_retained_text):
    output = {**INTERPRETATION, "wakingLinks": MARKER, "category": "none"}
    model_server.completion = encode_completion(json.dumps(output))

    response = await live_client.post("/dreams/interpret", json=DREAM_BODY)

    assert MARKER in response.text
    assert MARKER not in read_retained_text()


async def test_flagged_message_is_not_retained(live_client, read_retained_text):
    response = await live_client.post("/chat", json=build_chat_body(f"{CRISIS_TEXT}. {MARKER}"))

    assert '"flagged":true' in response.text
    assert MARKER not in read_retained_text()


@pytest.mark.parametrize(("path", "body"), AI_REQUESTS)
@pytest.mark.parametrize("status", [200, 400, 500])
async def test_model_failure_leaks_nothing(
    live_client, model_server, read_retained_text, path, body, status
):
    model_server.status = status
    model_server.completion = encode_completion(MARKER)

    response = await live_client.post(path, json=body)

    assert '"code":"model_' in response.text
    assert MARKER not in response.text + read_retained_text()
    assert "test-key" not in read_retained_text()


@pytest.mark.parametrize(
    "step", [encode_event({"error": {"message": MARKER}}), encode_event(MARKER), DISCONNECT]
)
async def test_stream_failure_leaks_nothing(live_client, model_server, read_retained_text, step):
    model_server.stream_steps = [step]

    response = await live_client.post("/chat", json=CHAT_BODY)

    assert '"code":"model_' in response.text
    assert MARKER not in response.text + read_retained_text()


@pytest.mark.parametrize(("path", "body"), AI_REQUESTS)
async def test_unexpected_exception_is_logged_without_its_message(
    live_client, monkeypatch, read_retained_text, path, body
):
    apply_rules = Mock(side_effect=ExceptionGroup(MARKER, [KeyError(MARKER)]))
    monkeypatch.setattr("stillmere_api.services.safety.apply_rules", apply_rules)

    response = await live_client.post(path, json=body)

    assert '"code":"internal_error"' in response.text
    assert "KeyError" in read_retained_text()
    assert MARKER not in response.text + read_retained_text()


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signup", {"password": MARKER}),
        ("/auth/signup", {"email": EMAIL, "password": f"{MARKER}\ud800"}),
        ("/auth/signin", {"email": f"{MARKER}\ud800@example.com", "password": MARKER}),
        ("/auth/signin", {"email": f"{MARKER}\0@example.com", "password": MARKER}),
        ("/auth/verify", {"email": EMAIL, "password": PASSWORD, "code": MARKER}),
        ("/chat", build_chat_body(f"{MARKER}\ud800")),
        ("/chat", build_chat_body(intentionsSummary=f"{MARKER}\ud800")),
        ("/chat", build_chat_body(messages=[{"role": MARKER, MARKER: MARKER}])),
        ("/dreams/interpret", build_dream_body(title=MARKER * 10)),
    ],
)
async def test_validation_error_leaks_nothing(live_client, read_retained_text, path, body):
    response = await live_client.post(
        path, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert MARKER not in response.text + read_retained_text()


async def test_password_code_and_token_are_not_retained(
    live_client, monkeypatch, read_retained_text
):
    monkeypatch.setattr("secrets.randbelow", lambda _: 918273)
    body = {"email": EMAIL, "password": MARKER, "code": "918273"}
    await live_client.post("/auth/signin", json=body)
    await live_client.post("/auth/password-reset", json=body)

    response = await live_client.post("/auth/password-reset/confirm", json=body)

    for secret in (MARKER, "918273", response.json()["accessToken"]):
        assert secret not in read_retained_text()
