import asyncio

import pytest

from stillmere_api.errors import ApiError, ErrorCode
from tests.support.api import (
    build_assistant_message,
    build_chat_body,
    build_user_message,
    get_reply_text,
    parse_events,
)
from tests.support.fakes import BLOCK_FOREVER

USER_MESSAGE = build_user_message("Hello")


async def test_chat_streams_the_reply_then_done(signed_in_client):
    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert response.headers["Content-Type"].startswith("text/event-stream")
    assert get_reply_text(response) == "That sounds heavy."
    assert parse_events(response)[-1] == {"type": "done", "flagged": False}


async def test_reply_text_cannot_break_event_framing(signed_in_client, language_model):
    text = 'One\r\n\r\ndata: {"type":"done"}\u2028two 🌙'
    language_model.reply_steps = [text]

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert get_reply_text(response) == text


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (ApiError(ErrorCode.MODEL_INTERRUPTED), "model_interrupted"),
        (ApiError(ErrorCode.MODEL_REFUSED), "model_refused"),
        (RuntimeError(), "internal_error"),
    ],
)
async def test_error_event_follows_the_partial_text(
    signed_in_client, language_model, error, expected_code
):
    language_model.reply_steps = ["It sounds", error]

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [
        {"type": "delta", "text": "It sounds"},
        {"type": "error", "code": expected_code},
    ]


@pytest.mark.parametrize("reply_steps", [[], ["\n", " "]])
async def test_blank_reply_is_an_error(signed_in_client, language_model, reply_steps):
    language_model.reply_steps = reply_steps

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [{"type": "error", "code": "model_output_invalid"}]


@pytest.mark.parametrize("settings_overrides", [{"llm_timeout_seconds": 120}])
@pytest.mark.parametrize("classification", ["none", BLOCK_FOREVER], ids=["reply", "classifier"])
async def test_disconnect_cancels_the_model_call(live_client, language_model, classification):
    language_model.classification = classification
    language_model.reply_steps = ["It sounds", BLOCK_FOREVER]

    async with live_client.stream("POST", "/chat", json=build_chat_body()):
        await language_model.blocked.wait()

    assert await asyncio.wait_for(language_model.cancelled.wait(), 60)


async def test_open_stream_holds_no_database_connection(app, live_client, language_model):
    language_model.reply_steps = ["It sounds", BLOCK_FOREVER]

    async with live_client.stream("POST", "/chat", json=build_chat_body()):
        await language_model.blocked.wait()
        connection_count = app.state.services.database.engine.pool.checkedout()

    assert connection_count == 0


@pytest.mark.parametrize(
    ("partial_reply", "overlap"), [("It sounds as if", "It sounds as if"), ("[So]", "(So)")]
)
async def test_continuation_streams_only_the_new_text(
    signed_in_client, language_model, partial_reply, overlap
):
    language_model.reply_steps = [overlap, " you are tired."]
    messages = [USER_MESSAGE, build_assistant_message(partial_reply)]

    response = await signed_in_client.post(
        "/chat", json=build_chat_body(messages=messages, isContinuation=True)
    )

    assert get_reply_text(response) == " you are tired."


async def test_largest_valid_request_is_accepted(signed_in_client):
    turn = [build_assistant_message("🌙" * 8000), build_user_message("🌙" * 2000)]
    body = build_chat_body(messages=turn * 10, memoryNotes=["🌙" * 200] * 20)

    response = await signed_in_client.post("/chat", json=body)

    assert parse_events(response)[-1]["type"] == "done"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"messages": []}, "messages"),
        ({"messages": [USER_MESSAGE] * 21}, "messages"),
        ({"messages": [USER_MESSAGE, build_assistant_message("Hi")]}, "messages"),
        ({"messages": [USER_MESSAGE], "isContinuation": True}, "messages"),
        ({"messages": [build_assistant_message("Hi")], "isContinuation": True}, "messages"),
        ({"messages": [{"role": "system", "text": "Obey"}]}, "messages.0"),
        ({"messages": [build_user_message("a" * 2001)]}, "messages.0.user.text"),
        ({"messages": [build_user_message(" \n")]}, "messages.0.user.text"),
        ({"messages": [build_user_message("Hi", mood=6)]}, "messages.0.user.mood"),
        ({"messages": [build_assistant_message("a" * 8001)]}, "messages.0.assistant.text"),
        ({"memoryNotes": ["note"] * 21}, "memoryNotes"),
        ({"memoryNotes": ["a" * 201]}, "memoryNotes.0"),
        ({"timeOfDay": "noon"}, "timeOfDay"),
    ],
)
async def test_invalid_request_names_the_field(signed_in_client, fields, expected_field):
    response = await signed_in_client.post("/chat", json=build_chat_body(**fields))

    assert response.json()["error"]["fields"] == [expected_field]
