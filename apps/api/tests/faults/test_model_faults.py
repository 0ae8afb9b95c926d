"""Each fault passes through the production model client and the routes."""

import pytest

from tests.support.api import (
    CRISIS_TEXT,
    build_chat_body,
    build_dream_body,
    get_error,
    parse_events,
)
from tests.support.fakes import BLOCK_FOREVER
from tests.support.model_server import DISCONNECT, encode_chunk, encode_completion

SHORT_TIMEOUT = {"llm_timeout_seconds": 0.05}


@pytest.fixture
def language_model(model_client):
    return model_client


@pytest.mark.parametrize(
    ("status", "completion", "settings_overrides", "expected_status", "expected_code"),
    [
        pytest.param(503, b"", {}, 503, "model_unavailable", id="loading"),
        pytest.param(200, BLOCK_FOREVER, SHORT_TIMEOUT, 504, "model_timeout", id="slow"),
        pytest.param(200, b"<html>", {}, 502, "model_output_invalid", id="html"),
        pytest.param(200, encode_completion("Sure!"), {}, 502, "model_output_invalid", id="prose"),
    ],
)
@pytest.mark.parametrize(
    ("path", "body"),
    [("/chat/moderate", build_chat_body()), ("/dreams/interpret", build_dream_body())],
)
async def test_fault_gets_an_error_response(
    signed_in_client, model_server, path, body, status, completion, expected_status, expected_code
):
    model_server.status = status
    model_server.completion = completion

    response = await signed_in_client.post(path, json=body)

    assert get_error(response) == (expected_status, expected_code)


async def test_stopped_model_gets_an_error_event(signed_in_client, model_listener):
    await model_listener.close()

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [{"type": "error", "code": "model_unavailable"}]


async def test_crisis_reply_does_not_need_the_model(signed_in_client, model_listener):
    await model_listener.close()

    response = await signed_in_client.post("/chat", json=build_chat_body(CRISIS_TEXT))

    assert parse_events(response)[-1] == {"type": "done", "flagged": True}


@pytest.mark.parametrize("settings_overrides", [SHORT_TIMEOUT])
async def test_slow_classifier_gets_an_error_event(signed_in_client, model_server):
    model_server.completion = BLOCK_FOREVER

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [{"type": "error", "code": "model_timeout"}]


@pytest.mark.parametrize(
    ("step", "expected_code"),
    [(DISCONNECT, "model_interrupted"), (b"data: \xff<html>\n\n", "model_output_invalid")],
)
async def test_fault_during_a_stream_keeps_the_partial_text(
    signed_in_client, model_server, step, expected_code
):
    model_server.stream_steps = [encode_chunk(content="It sounds"), step]

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [
        {"type": "delta", "text": "It sounds"},
        {"type": "error", "code": expected_code},
    ]
