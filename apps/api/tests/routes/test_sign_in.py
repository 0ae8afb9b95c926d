import asyncio

import pytest
from sqlalchemy import update

from stillmere_api.db.models import User
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.services.hashing import PasswordHasher
from tests.support.api import CREDENTIALS, EMAIL, build_auth_headers, get_error

pytestmark = pytest.mark.usefixtures("auth_headers")


async def test_sign_in_returns_an_accepted_token(client):
    headers = build_auth_headers(await client.post("/auth/signin", json=CREDENTIALS))

    response = await client.post("/auth/refresh", headers=headers)

    assert response.json()["email"] == EMAIL


@pytest.mark.parametrize("password", ["wrong password", "short", "nul\0 character"])
async def test_sign_in_rejects_wrong_password(client, password):
    response = await client.post("/auth/signin", json={"email": EMAIL, "password": password})

    assert get_error(response) == (401, "credentials_invalid")


async def test_twenty_concurrent_sign_ins_all_succeed(client):
    requests = [client.post("/auth/signin", json=CREDENTIALS) for _ in range(20)]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200}


async def test_password_change_during_verification_fails_sign_in(client, connection, monkeypatch):
    async def change_password(*_):
        connection.execute(update(User).values(password_hash="changed"))
        return True

    monkeypatch.setattr(PasswordHasher, "verify_password", change_password)

    response = await client.post("/auth/signin", json=CREDENTIALS)

    assert get_error(response) == (401, "credentials_invalid")


@pytest.mark.parametrize("mail_error", [None, ApiError(ErrorCode.MAIL_UNAVAILABLE)])
@pytest.mark.parametrize(
    "path", ["signup", "verify", "signin", "password-reset", "password-reset/confirm"]
)
async def test_responses_do_not_reveal_registration(client, mailer, path, mail_error):
    mailer.error = mail_error

    async def collect_responses(email):
        body = {"email": email, "password": "wrong password", "code": "123456"}
        responses = [await client.post(f"/auth/{path}", json=body) for _ in range(11)]
        return [(item.status_code, item.headers, item.text) for item in responses]

    assert await collect_responses(EMAIL) == await collect_responses("nobody@example.com")
