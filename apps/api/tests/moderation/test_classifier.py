import json

from stillmere_api.moderation.classifier import classify_input
from stillmere_api.moderation.inputs import build_chat_input, build_dream_input
from stillmere_api.schemas.dreams import InterpretDreamRequest
from stillmere_api.schemas.moderation import ModerationRequest
from tests.support.api import build_assistant_message, build_dream_body, build_user_message


def parse_prompt_data(language_model):
    return json.loads(language_model.classifier_prompts[0][-1]["content"])


async def test_prompt_separates_the_latest_text_from_recent_context(language_model):
    turn = [build_user_message("Earlier"), build_assistant_message("Reply")]
    request = ModerationRequest(messages=[*turn * 5, build_user_message("Yes")])

    await classify_input(language_model, build_chat_input(request.messages))

    assert parse_prompt_data(language_model) == {"earlierMessages": turn * 3, "latestText": "Yes"}


async def test_prompt_separates_the_dream_from_waking_text(language_model):
    request = InterpretDreamRequest.model_validate(build_dream_body(lifeContext="A new job"))

    await classify_input(language_model, build_dream_input(request))

    assert parse_prompt_data(language_model) == {
        "dreamReport": f"{request.title}\n{request.description}",
        "latestText": "A new job",
    }
