from stillmere_api.moderation.inputs import apply_rules, build_chat_input
from stillmere_api.schemas.moderation import ModerationRequest
from tests.support.api import CRISIS_TEXT, build_assistant_message, build_user_message

CRISIS = build_user_message(CRISIS_TEXT)
CALM = build_user_message("My sister is here now")
REPLY = build_assistant_message("That sounds heavy.")


def moderate_history(*messages):
    return apply_rules(build_chat_input(ModerationRequest(messages=messages).messages))


def test_answered_crisis_does_not_flag_a_later_message():
    assert moderate_history(CRISIS, REPLY, CALM) is None


def test_unanswered_crisis_flags_the_turn():
    assert moderate_history(REPLY, CRISIS, CALM) == "self_harm"


def test_continuation_moderates_the_message_being_answered():
    assert moderate_history(CRISIS, REPLY) == "self_harm"


def test_assistant_text_is_not_flagged():
    assert moderate_history(build_assistant_message(CRISIS_TEXT), CALM) is None
