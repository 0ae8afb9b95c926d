import jwt
import pytest

from tests.support.api import CREDENTIALS, EMAIL, build_auth_headers, get_error, register_account

PROTECTED_OPERATIONS = [
    ("POST", "/auth/refresh"),
    ("POST", "/auth/signout"),
    ("DELETE", "/account"),
    ("POST", "/chat"),
    ("POST", "/chat/moderate"),
    ("POST", "/chat/reports"),
    ("POST", "/dreams/interpret"),
    ("GET", "/media/catalogue"),
    ("GET", "/media/file"),
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
async def test_protected_operation_requires_a_token(client, method, path):
    response = await client.request(method, path)

    assert get_error(response) == (401, "token_invalid")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
async def test_protected_operation_reports_a_deleted_account(signed_in_client, method, path):
    await signed_in_client.delete("/account")

    response = await signed_in_client.request(method, path)

    assert get_error(response) == (401, "account_deleted")


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff"])
async def test_malformed_authorization_header_is_rejected(client, header):
    response = await client.post("/auth/refresh", headers={b"Authorization": header})

    assert get_error(response) == (401, "token_invalid")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_with_another_signature_is_rejected(client, mailer, key, algorithm):
    session = (await register_account(client, mailer)).json()
    claims = jwt.decode(session["accessToken"], options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    response = await client.post("/auth/refresh", headers=headers)

    assert get_error(response) == (401, "token_invalid")


async def test_token_expires_after_30_days(signed_in_client, clock):
    clock.advance(days=30)

    response = await signed_in_client.post("/auth/refresh")

    assert get_error(response) == (401, "token_expired")


async def test_refreshed_token_outlives_the_original(signed_in_client, clock):
    clock.advance(days=29)
    headers = build_auth_headers(await signed_in_client.post("/auth/refresh"))
    clock.advance(days=29)

    response = await signed_in_client.post("/auth/refresh", headers=headers)

    assert response.status_code == 200


async def test_refresh_keeps_the_original_token_valid(signed_in_client):
    await signed_in_client.post("/auth/refresh")

    response = await signed_in_client.post("/auth/refresh")

    assert response.status_code == 200


async def test_sign_out_revokes_every_token_of_the_session(client, auth_headers):
    refreshed_headers = build_auth_headers(await client.post("/auth/refresh", headers=auth_headers))

    await client.post("/auth/signout", headers=refreshed_headers)

    for headers in (auth_headers, refreshed_headers):
        response = await client.post("/auth/refresh", headers=headers)
        assert get_error(response) == (401, "token_invalid")


async def test_sign_out_keeps_other_sessions(client, auth_headers):
    other_headers = build_auth_headers(await client.post("/auth/signin", json=CREDENTIALS))
    await client.post("/auth/signout", headers=auth_headers)

    response = await client.post("/auth/refresh", headers=other_headers)

    assert response.status_code == 200


async def test_deleted_account_cannot_sign_in(signed_in_client):
    await signed_in_client.delete("/account")

    response = await signed_in_client.post("/auth/signin", json=CREDENTIALS)

    assert get_error(response) == (401, "credentials_invalid")


async def test_deletion_removes_the_address_from_the_database(signed_in_client, dump_database):
    await signed_in_client.post("/auth/password-reset", json={"email": EMAIL})

    await signed_in_client.delete("/account")

    assert EMAIL not in dump_database()


async def test_deletion_keeps_other_accounts(signed_in_client, mailer):
    other_session = await register_account(signed_in_client, mailer, "grace@example.com")
    await signed_in_client.delete("/account")

    response = await signed_in_client.post(
        "/auth/refresh", headers=build_auth_headers(other_session)
    )

    assert response.status_code == 200


async def test_deletion_takes_precedence_over_expiry(signed_in_client, clock):
    await signed_in_client.delete("/account")
    clock.advance(days=31)

    response = await signed_in_client.post("/auth/refresh")

    assert get_error(response) == (401, "account_deleted")


async def test_old_token_does_not_open_a_new_account_at_the_same_address(signed_in_client, mailer):
    await signed_in_client.delete("/account")
    await register_account(signed_in_client, mailer)

    response = await signed_in_client.post("/auth/refresh")

    assert get_error(response) == (401, "account_deleted")
