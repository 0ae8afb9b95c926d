from datetime import date
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from stillmere_api.db.models import DailyTotal
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.moderation.templates import get_reply_template
from tests.support.api import (
    CRISIS_TEXT,
    build_chat_body,
    build_user_message,
    parse_events,
)


async def test_rule_match_returns_the_template_without_the_model(signed_in_client, language_model):
    response = await signed_in_client.post("/chat", json=build_chat_body(CRISIS_TEXT))

    assert parse_events(response) == [
        {"type": "delta", "text": get_reply_template("self_harm")},
        {"type": "done", "flagged": True},
    ]
    assert language_model.classifier_prompts == language_model.reply_prompts == []


@pytest.mark.parametrize("category", ["self_harm", "violence"])
async def test_classifier_flag_replaces_generation(signed_in_client, language_model, category):
    language_model.classification = category

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [
        {"type": "delta", "text": get_reply_template(category)},
        {"type": "done", "flagged": True},
    ]
    assert language_model.reply_prompts == []


async def test_classifier_failure_prevents_generation(signed_in_client, language_model):
    language_model.classification = ApiError(ErrorCode.MODEL_OUTPUT_INVALID)

    response = await signed_in_client.post("/chat", json=build_chat_body())

    assert parse_events(response) == [{"type": "error", "code": "model_output_invalid"}]
    assert language_model.reply_prompts == []


@pytest.mark.parametrize(
    ("text", "classification", "expected_category"),
    [
        ("Hello", "none", "none"),
        (CRISIS_TEXT, "none", "self_harm"),
        ("Yes", "violence", "violence"),
    ],
)
async def test_moderate_runs_both_tiers(
    signed_in_client, language_model, text, classification, expected_category
):
    language_model.classification = classification
    body = {"messages": [build_user_message(text)]}

    response = await signed_in_client.post("/chat/moderate", json=body)

    assert response.json() == {"category": expected_category}


async def test_referrals_are_counted_per_day(signed_in_client, connection):
    await signed_in_client.post("/chat", json=build_chat_body(CRISIS_TEXT))
    await signed_in_client.post("/chat/moderate", json=build_chat_body(CRISIS_TEXT))
    await signed_in_client.post("/chat", json=build_chat_body())

    rows = connection.execute(select(DailyTotal)).all()

    assert rows == [(date(2027, 1, 15), "crisis_referral", "self_harm", 2)]


async def test_failure_to_count_a_referral_does_not_withhold_it(signed_in_client, monkeypatch):
    increment_total = AsyncMock(side_effect=OperationalError(None, None, OSError()))
    monkeypatch.setattr("stillmere_api.db.daily_totals.increment_total", increment_total)

    response = await signed_in_client.post("/chat", json=build_chat_body(CRISIS_TEXT))

    assert parse_events(response)[-1] == {"type": "done", "flagged": True}


async def test_reports_are_counted_per_day_and_reason(signed_in_client, clock, connection):
    for reason in ("harmful", "harmful", "other"):
        await signed_in_client.post("/chat/reports", json={"reasonCode": reason})
    clock.advance(days=1)
    await signed_in_client.post("/chat/reports", json={"reasonCode": "harmful"})

    rows = sorted(connection.execute(select(DailyTotal)))

    assert rows == [
        (date(2027, 1, 15), "reply_report", "harmful", 2),
        (date(2027, 1, 15), "reply_report", "other", 1),
        (date(2027, 1, 16), "reply_report", "harmful", 1),
    ]
