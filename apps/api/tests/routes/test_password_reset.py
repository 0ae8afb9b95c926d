import pytest

from tests.support.api import CREDENTIALS, EMAIL, build_auth_headers, build_wrong_code, get_error

CONFIRM_PATH = "/auth/password-reset/confirm"
NEW_CREDENTIALS = {"email": EMAIL, "password": "a new password"}


@pytest.fixture
async def pending_reset(signed_in_client, mailer):
    await signed_in_client.post("/auth/password-reset", json={"email": EMAIL})
    return {**NEW_CREDENTIALS, "code": mailer.find_last_code()}


async def test_reset_replaces_the_password(client, pending_reset):
    await client.post(CONFIRM_PATH, json=pending_reset)

    old_response = await client.post("/auth/signin", json=CREDENTIALS)
    new_response = await client.post("/auth/signin", json=NEW_CREDENTIALS)

    assert (old_response.status_code, new_response.status_code) == (401, 200)


async def test_reset_revokes_every_other_token(client, auth_headers, pending_reset):
    new_headers = build_auth_headers(await client.post(CONFIRM_PATH, json=pending_reset))

    old_response = await client.post("/auth/refresh", headers=auth_headers)
    new_response = await client.post("/auth/refresh", headers=new_headers)

    assert (old_response.status_code, new_response.status_code) == (401, 200)


async def test_reset_code_is_single_use(client, pending_reset):
    await client.post(CONFIRM_PATH, json=pending_reset)

    response = await client.post(CONFIRM_PATH, json=pending_reset)

    assert get_error(response) == (400, "code_invalid")


async def test_reset_rejects_wrong_code(client, pending_reset):
    body = {**pending_reset, "code": build_wrong_code(pending_reset["code"])}

    response = await client.post(CONFIRM_PATH, json=body)

    assert get_error(response) == (400, "code_invalid")


async def test_reset_clears_the_sign_in_failure_limit(client, pending_reset):
    for _ in range(10):
        await client.post("/auth/signin", json=NEW_CREDENTIALS)
    await client.post(CONFIRM_PATH, json=pending_reset)

    response = await client.post("/auth/signin", json=NEW_CREDENTIALS)

    assert response.status_code == 200


async def test_unregistered_address_gets_a_notice_without_a_code(client, mailer):
    await client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert "No Stillmere account" in mailer.sent[-1].subject
    assert mailer.find_last_code() is None
