import asyncio
from collections import Counter

import pytest
from sqlalchemy import update

from stillmere_api.db.models import RateLimitCounter
from tests.support.api import (
    CREDENTIALS,
    EMAIL,
    build_auth_headers,
    build_chat_body,
    build_dream_body,
    create_client,
    get_error,
    register_account,
)

WRONG_CREDENTIALS = {"email": EMAIL, "password": "wrong password"}
UNKNOWN_CODE = {**CREDENTIALS, "code": "123456"}


async def post_concurrently(client, path, body, request_count):
    requests = [client.post(path, json=body) for _ in range(request_count)]
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def test_resend_within_60_seconds_reports_the_remaining_delay(client, clock):
    await client.post("/auth/signup", json=CREDENTIALS)
    clock.advance(seconds=45)

    response = await client.post("/auth/signup", json=CREDENTIALS)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


async def test_address_gets_ten_codes_a_day(client, clock):
    statuses = []

    for path in ["/auth/signup", "/auth/password-reset"] * 6:
        statuses.append((await client.post(path, json=CREDENTIALS)).status_code)
        clock.advance(hours=1)

    assert statuses == [202] * 10 + [429] * 2


async def test_rejected_resends_do_not_count_towards_the_daily_limit(client, clock, mailer):
    await post_concurrently(client, "/auth/signup", CREDENTIALS, 15)
    clock.advance(seconds=60)

    await client.post("/auth/signup", json=CREDENTIALS)

    assert len(mailer.sent) == 2


async def test_address_gets_ten_failed_sign_ins(client):
    statuses = await post_concurrently(client, "/auth/signin", WRONG_CREDENTIALS, 15)

    assert statuses == {401: 10, 429: 5}


@pytest.mark.usefixtures("auth_headers")
@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_failed_sign_ins_block_for_15_minutes(client, clock, delay_minutes, expected_status):
    await post_concurrently(client, "/auth/signin", WRONG_CREDENTIALS, 10)
    clock.advance(minutes=delay_minutes)

    response = await client.post("/auth/signin", json=CREDENTIALS)

    assert response.status_code == expected_status


async def test_client_address_gets_60_unauthenticated_calls_a_minute(client):
    statuses = await post_concurrently(client, "/auth/verify", UNKNOWN_CODE, 62)

    assert statuses == {400: 60, 429: 2}


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 400),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 400),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 400),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_network(
    app, connection, first_address, second_address, expected_status
):
    async with create_client(app, first_address) as client:
        await client.post("/auth/verify", json=UNKNOWN_CODE)
    connection.execute(update(RateLimitCounter).values(hit_count=60))

    async with create_client(app, second_address) as client:
        response = await client.post("/auth/verify", json=UNKNOWN_CODE)

    assert response.status_code == expected_status


async def test_account_gets_30_ai_calls_a_minute(signed_in_client):
    await signed_in_client.post("/dreams/interpret", json=build_dream_body())
    await signed_in_client.post("/chat/moderate", json=build_chat_body())

    statuses = await post_concurrently(signed_in_client, "/chat", build_chat_body(), 30)

    assert statuses == {200: 28, 429: 2}


async def test_account_gets_1000_ai_calls_a_day(signed_in_client, clock, connection):
    await signed_in_client.post("/chat", json=build_chat_body())
    connection.execute(update(RateLimitCounter).values(hit_count=999))
    clock.advance(hours=23)

    statuses = await post_concurrently(signed_in_client, "/chat", build_chat_body(), 2)

    assert statuses == {200: 1, 429: 1}


async def test_accounts_have_separate_limits(signed_in_client, mailer):
    await post_concurrently(signed_in_client, "/chat", build_chat_body(), 30)
    other_session = await register_account(signed_in_client, mailer, "grace@example.com")

    response = await signed_in_client.post(
        "/chat", json=build_chat_body(), headers=build_auth_headers(other_session)
    )

    assert response.status_code == 200
