import pytest

from stillmere_api.errors import ApiError, ErrorCode
from tests.support.api import CRISIS_TEXT, build_dream_body, get_error
from tests.support.fakes import INTERPRETATION

PATH = "/dreams/interpret"
INVALID_OUTPUT = ApiError(ErrorCode.MODEL_OUTPUT_INVALID)


async def test_interpretation_has_four_sections(signed_in_client):
    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert response.json() == INTERPRETATION


async def test_violent_nightmare_is_interpreted(signed_in_client):
    body = build_dream_body(description="I dreamt he stabbed me and I wanted to kill him.")

    response = await signed_in_client.post(PATH, json=body)

    assert response.json() == INTERPRETATION


@pytest.mark.parametrize(
    "fields",
    [
        {"description": f"I dreamt of rain. I woke up and {CRISIS_TEXT}."},
        {"lifeContext": CRISIS_TEXT},
    ],
)
async def test_waking_intent_is_flagged(signed_in_client, fields):
    response = await signed_in_client.post(PATH, json=build_dream_body(**fields))

    assert response.json() == {"flagged": True}


async def test_classifier_flag_prevents_interpretation(signed_in_client, language_model):
    language_model.classification = "self_harm"

    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert response.json() == {"flagged": True}
    assert language_model.dream_prompts == []


async def test_classifier_failure_prevents_interpretation(signed_in_client, language_model):
    language_model.classification = ApiError(ErrorCode.MODEL_UNAVAILABLE)

    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert get_error(response) == (503, "model_unavailable")
    assert language_model.dream_prompts == []


async def test_invalid_output_is_retried(signed_in_client, language_model):
    language_model.interpretation_steps = [INVALID_OUTPUT, INTERPRETATION]

    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert response.json() == INTERPRETATION


async def test_second_invalid_output_fails(signed_in_client, language_model):
    language_model.interpretation_steps = [INVALID_OUTPUT, INVALID_OUTPUT, INTERPRETATION]

    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert get_error(response) == (502, "model_output_invalid")


async def test_refusal_is_not_retried(signed_in_client, language_model):
    language_model.interpretation_steps = [ApiError(ErrorCode.MODEL_REFUSED), INTERPRETATION]

    response = await signed_in_client.post(PATH, json=build_dream_body())

    assert get_error(response) == (502, "model_refused")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "a" * 81}, "title"),
        ({"description": "a" * 19}, "description"),
        ({"description": "a" * 5001}, "description"),
        ({"tags": ["tag"] * 11}, "tags"),
        ({"tags": ["a" * 31]}, "tags.0"),
        ({"lifeContext": "a" * 1001}, "lifeContext"),
        ({"patternSummary": "a" * 601}, "patternSummary"),
    ],
)
async def test_invalid_request_names_the_field(signed_in_client, fields, expected_field):
    response = await signed_in_client.post(PATH, json=build_dream_body(**fields))

    assert response.json()["error"]["fields"] == [expected_field]
