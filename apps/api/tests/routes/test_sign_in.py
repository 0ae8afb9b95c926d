import asyncio

import pytest
from sqlalchemy import update

from stillmere_api.db.models import User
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
