"""Two apps share only the database, as two worker processes do."""

import asyncio
from collections import Counter

import pytest

from stillmere_api.app import create_app
from stillmere_api.services.codes import CodeService
from tests.support.api import (
    CREDENTIALS,
    build_chat_body,
    build_wrong_code,
    create_client,
    get_error,
)


@pytest.fixture
async def post_to_both_workers(client, settings, language_model, mailer, clock):
    other_app = create_app(settings, language_model, mailer, clock)

    async def post_requests(path, body, count_per_worker=1):
        workers = [client, other_client] * count_per_worker
        requests = [worker.post(path, json=body, headers=client.headers) for worker in workers]
        return await asyncio.wait_for(asyncio.gather(*requests), 60)

    async with (
        other_app.router.lifespan_context(other_app),
        create_client(other_app) as other_client,
    ):
        yield post_requests


@pytest.fixture
def synchronize_code_consumption(monkeypatch):
    """Both workers verify the code before either consumes it."""
    barrier = asyncio.Barrier(2)
    consume_code = CodeService.consume_code

    async def wait_and_consume_code(*arguments):
        await barrier.wait()
        await consume_code(*arguments)

    monkeypatch.setattr(CodeService, "consume_code", wait_and_consume_code)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.mark.usefixtures("synchronize_code_consumption")
async def test_sign_up_code_is_used_once(client, mailer, post_to_both_workers):
    await client.post("/auth/signup", json=CREDENTIALS)
    body = {**CREDENTIALS, "code": mailer.find_last_code()}

    responses = await post_to_both_workers("/auth/verify", body)

    assert count_statuses(responses) == {200: 1, 400: 1}


@pytest.mark.usefixtures("auth_headers", "synchronize_code_consumption")
async def test_password_reset_code_is_used_once(client, mailer, post_to_both_workers):
    await client.post("/auth/password-reset", json=CREDENTIALS)
    body = {**CREDENTIALS, "code": mailer.find_last_code()}

    responses = await post_to_both_workers("/auth/password-reset/confirm", body)

    assert count_statuses(responses) == {200: 1, 400: 1}


async def test_wrong_attempts_on_both_workers_invalidate_a_code(
    client, mailer, post_to_both_workers
):
    await client.post("/auth/signup", json=CREDENTIALS)
    code = mailer.find_last_code()
    await post_to_both_workers("/auth/verify", {**CREDENTIALS, "code": build_wrong_code(code)}, 3)

    response = await client.post("/auth/verify", json={**CREDENTIALS, "code": code})

    assert get_error(response) == (400, "code_invalid")


async def test_concurrent_sign_ups_send_one_mail(mailer, post_to_both_workers):
    await post_to_both_workers("/auth/signup", CREDENTIALS, 3)

    assert len(mailer.sent) == 1


async def test_rejected_resends_never_report_the_daily_limit(post_to_both_workers):
    responses = await post_to_both_workers("/auth/password-reset", CREDENTIALS, 20)

    assert {response.headers.get("Retry-After") for response in responses} == {None, "60"}


@pytest.mark.usefixtures("signed_in_client")
async def test_rate_limit_is_shared(post_to_both_workers):
    responses = await post_to_both_workers("/chat", build_chat_body(), 18)

    assert count_statuses(responses) == {200: 30, 429: 6}
