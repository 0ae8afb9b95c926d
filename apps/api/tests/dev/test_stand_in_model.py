import pytest

from dev.stand_in_model import StandInModel
from stillmere_api.ai.dream_interpreter import generate_interpretation
from stillmere_api.ai.symbol_guide import load_symbol_entries
from stillmere_api.schemas.dreams import InterpretDreamRequest
from tests.support.api import (
    build_assistant_message,
    build_chat_body,
    build_dream_body,
    build_user_message,
    get_reply_text,
)

MESSAGE = build_user_message("I feel stuck at work.", mood=2)


@pytest.fixture
def language_model():
    return StandInModel(word_delay_seconds=0)


async def request_reply(client, *messages, **fields):
    return get_reply_text(
        await client.post("/chat", json=build_chat_body(messages=messages, **fields))
    )


async def test_reply_quotes_the_user(signed_in_client):
    reply = await request_reply(signed_in_client, MESSAGE)

    assert "“I feel stuck at work”" in reply


async def test_repeated_message_gets_a_different_reply(signed_in_client):
    first_reply = await request_reply(signed_in_client, MESSAGE)

    second_reply = await request_reply(
        signed_in_client, MESSAGE, build_assistant_message(first_reply), MESSAGE
    )

    assert second_reply != first_reply


async def test_continuation_completes_the_same_reply(signed_in_client):
    reply = await request_reply(signed_in_client, MESSAGE)

    remainder = await request_reply(
        signed_in_client, MESSAGE, build_assistant_message(reply[:50]), isContinuation=True
    )

    assert reply[:50] + remainder == reply


async def test_every_guide_entry_gives_a_valid_interpretation(language_model):
    for entry in load_symbol_entries():
        body = build_dream_body(title=entry.word_forms[0], description="That is all that I recall.")

        result = await generate_interpretation(language_model, InterpretDreamRequest(**body))

        assert entry.question in result.questions


async def test_dream_without_guide_entries_is_linked_to_the_life_context(signed_in_client):
    body = build_dream_body(
        title="", description="That is all that I recall.", lifeContext="A move"
    )

    response = await signed_in_client.post("/dreams/interpret", json=body)

    assert "A move" in response.json()["wakingLinks"]
