"""The 30 s model timeout. The tests advance the monotonic clock instead of waiting."""

import asyncio
import time

import pytest

from stillmere_api.errors import ApiError, ErrorCode
from tests.support.api import build_chat_body, build_dream_body, get_error, parse_events
from tests.support.fakes import INTERPRETATION

TIMEOUT_EVENT = {"type": "error", "code": "model_timeout"}


@pytest.fixture
def delay_step(monkeypatch):
    def build_delayed_step(delay_seconds, result):
        async def run_step():
            get_monotonic_time = time.monotonic
            monkeypatch.setattr(time, "monotonic", lambda: get_monotonic_time() + delay_seconds)
            # Timers fire in order, so every expired one fires before this.
            await asyncio.sleep(0.001)
            return result

        return run_step

    return build_delayed_step


async def test_first_text_timeout_includes_moderation(signed_in_client, language_model, delay_step):
    language_model.classification = delay_step(16, "none")
    language_model.reply_steps = [delay_step(16, "It sounds")]

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [TIMEOUT_EVENT]


async def test_reply_times_out_after_30_seconds_without_text(
    signed_in_client, language_model, delay_step
):
    language_model.reply_steps = ["It sounds", delay_step(30, " heavy.")]

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [{"type": "delta", "text": "It sounds"}, TIMEOUT_EVENT]


async def test_each_fragment_restarts_the_timeout(signed_in_client, language_model, delay_step):
    language_model.reply_steps = [delay_step(5, "word ")] * 10

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response)[-1] == {"type": "done", "flagged": False}


async def test_moderation_times_out(signed_in_client, language_model, delay_step):
    language_model.classification = delay_step(30, "none")

    response = await signed_in_client.post("/chat/moderate", json=build_chat_body())

    assert get_error(response) == (504, "model_timeout")


async def test_interpretation_timeout_includes_moderation_and_the_retry(
    signed_in_client, language_model, delay_step
):
    invalid_output = ApiError(ErrorCode.MODEL_OUTPUT_INVALID)
    language_model.classification = delay_step(16, "none")
    language_model.interpretation_steps = [invalid_output, delay_step(16, INTERPRETATION)]

    response = await signed_in_client.post("/dreams/interpret", json=build_dream_body())

    assert get_error(response) == (504, "model_timeout")
