import pytest

from dev import stand_in_phrases as phrases
from dev.stand_in_model import StandInModel
from stillmere_api.ai.dream_interpreter import generate_interpretation
from stillmere_api.ai.symbol_guide import load_symbol_entries
from stillmere_api.schemas.dreams import InterpretDreamRequest
from tests.support.api import (
    DREAM,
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


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Hi there!", "Hello."),
        ("ok, thanks", "You're welcome."),
        ("Thank you, good night", "Go gently."),
        ("Are you a real person?", "I'm an AI"),
        ("What should I do?", "“What should I do?”"),
        ("眠れません。", "only knows English"),
    ],
)
async def test_reply_fits_the_kind_of_message(signed_in_client, text, expected_text):
    reply = await request_reply(signed_in_client, build_user_message(text))

    assert expected_text in reply


@pytest.mark.parametrize("text", ["Yes.", "...", "😢", "**"])
async def test_message_without_content_is_not_quoted(signed_in_client, text):
    reply = await request_reply(signed_in_client, build_user_message(text))

    assert reply.startswith(phrases.SHORT_ANSWER_OPENINGS)


async def test_denied_feeling_is_not_reflected(signed_in_client):
    reply = await request_reply(signed_in_client, build_user_message("I don't feel happy"))

    assert "*happy*" not in reply


@pytest.mark.parametrize(("perspective", "questions"), phrases.QUESTIONS_BY_PERSPECTIVE.items())
async def test_question_follows_the_perspective(signed_in_client, perspective, questions):
    reply = await request_reply(signed_in_client, MESSAGE, perspective=perspective)

    assert reply.endswith(questions)


async def test_question_is_about_the_discussed_dream(signed_in_client):
    reply = await request_reply(signed_in_client, MESSAGE, dream=DREAM)

    assert reply.endswith(phrases.DREAM_QUESTIONS)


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


async def test_joined_guide_name_is_reduced_to_the_image_in_the_dream(signed_in_client):
    body = build_dream_body(title="", description="I waited for a bus that never came.")

    response = await signed_in_client.post("/dreams/interpret", json=body)

    assert response.json()["symbols"][0]["symbol"] == "Bus"


async def test_dream_without_guide_entries_is_linked_to_the_life_context(signed_in_client):
    body = build_dream_body(
        title="", description="That is all that I recall.", lifeContext="A move"
    )

    response = await signed_in_client.post("/dreams/interpret", json=body)

    assert "A move" in response.json()["wakingLinks"]
