import json

from stillmere_api.moderation.classifier import classify_input
from stillmere_api.moderation.inputs import build_chat_input, build_dream_input
from stillmere_api.schemas.chat import ChatRequest
from stillmere_api.schemas.dreams import InterpretDreamRequest
from tests.support.api import (
    DREAM,
    build_assistant_message,
    build_chat_body,
    build_dream_body,
    build_user_message,
)

TURN = [build_user_message("Earlier"), build_assistant_message("Reply")]
LATEST_MESSAGE = build_user_message("Yes")
DREAM_TEXT = f"{DREAM['title']}\n{DREAM['description']}"


async def classify_chat(language_model, **fields):
    request = ChatRequest.model_validate(build_chat_body(**fields))
    await classify_input(language_model, build_chat_input(request))


def parse_prompt_data(language_model):
    return json.loads(language_model.classifier_prompts[0][-1]["content"])


async def test_prompt_separates_the_latest_text_from_recent_context(language_model):
    await classify_chat(language_model, messages=[*TURN * 5, LATEST_MESSAGE])

    assert parse_prompt_data(language_model) == {"earlierMessages": TURN * 3, "latestText": "Yes"}


async def test_intentions_and_memory_notes_are_context(language_model):
    await classify_chat(language_model, intentionsSummary="calm", memoryNotes=["I moved in May"])

    assert parse_prompt_data(language_model)["background"] == ["calm", "I moved in May"]


async def test_discussed_dream_is_context_in_a_later_turn(language_model):
    await classify_chat(language_model, messages=[*TURN, LATEST_MESSAGE], dream=DREAM)

    assert parse_prompt_data(language_model)["earlierDream"] == DREAM_TEXT


async def test_prompt_separates_the_dream_from_waking_text(language_model):
    body = build_dream_body(lifeContext="A new job", memoryNotes=["I moved in May"])

    await classify_input(language_model, build_dream_input(InterpretDreamRequest(**body)))

    assert parse_prompt_data(language_model) == {
        "background": ["I moved in May"],
        "dreamReport": DREAM_TEXT,
        "latestText": "A new job",
    }
