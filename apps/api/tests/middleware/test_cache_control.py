import pytest

from tests.support.api import CREDENTIALS, build_chat_body, build_dream_body


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signup", CREDENTIALS),
        ("/auth/signin", CREDENTIALS),
        ("/auth/signin", {}),
        ("/chat", build_chat_body()),
        ("/dreams/interpret", build_dream_body()),
    ],
)
async def test_private_response_is_not_cacheable(signed_in_client, path, body):
    response = await signed_in_client.post(path, json=body)

    assert response.headers["Cache-Control"] == "no-store"
