from stillmere_api.moderation.inputs import apply_rules, build_chat_input
from stillmere_api.schemas.chat import ChatRequest
from tests.support.api import (
    CRISIS_TEXT,
    DREAM,
    build_assistant_message,
    build_chat_body,
    build_user_message,
)

CRISIS = build_user_message(CRISIS_TEXT)
CALM = build_user_message("My sister is here now")
REPLY = build_assistant_message("That sounds heavy.")
CRISIS_DREAM = {**DREAM, "description": f"It was raining. I woke up and {CRISIS_TEXT}."}


def moderate_history(*messages, **fields):
    request = ChatRequest.model_validate(build_chat_body(messages=messages, **fields))
    return apply_rules(build_chat_input(request))


def test_answered_crisis_does_not_flag_a_later_message():
    assert moderate_history(CRISIS, REPLY, CALM) is None


def test_unanswered_crisis_flags_the_turn():
    assert moderate_history(REPLY, CRISIS, CALM) == "self_harm"


def test_continuation_moderates_the_message_being_answered():
    assert moderate_history(CRISIS, REPLY, isContinuation=True) == "self_harm"


def test_assistant_text_is_not_flagged():
    assert moderate_history(build_assistant_message(CRISIS_TEXT), CALM) is None


def test_waking_intent_in_a_discussed_dream_flags_the_first_turn():
    assert moderate_history(REPLY, CALM, dream=CRISIS_DREAM) == "self_harm"


def test_discussed_dream_does_not_flag_a_later_turn():
    assert moderate_history(REPLY, CALM, REPLY, CALM, dream=CRISIS_DREAM) is None


def test_discussed_nightmare_is_not_flagged():
    nightmare = {**DREAM, "description": "A man stabbed me and I wanted to kill him."}

    assert moderate_history(REPLY, CALM, dream=nightmare) is None


def test_memory_note_does_not_flag_a_calm_message():
    assert moderate_history(CALM, memoryNotes=[CRISIS_TEXT]) is None
