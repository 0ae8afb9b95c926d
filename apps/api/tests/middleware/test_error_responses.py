import json

import pytest

from stillmere_api.errors import ErrorCode
from stillmere_api.middleware.body_limit import MAX_BODY_BYTES
from stillmere_api.middleware.error_responses import build_error_response
from tests.support.api import CREDENTIALS, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("code", ErrorCode)
def test_every_code_has_a_response(code):
    response = build_error_response(code)

    assert json.loads(response.body)["error"].keys() == {"code", "message"}


async def test_unknown_path_gets_an_error_response(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_unsupported_method_gets_an_error_response(client):
    response = await client.get("/auth/signin")

    assert get_error(response) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b"[" * 100_000],
    ids=["empty", "truncated", "array", "not_utf8", "deeply_nested"],
)
async def test_malformed_body_gets_422(client, content):
    response = await client.post("/auth/signin", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "request_invalid")


async def test_body_at_the_limit_is_accepted(client):
    content = json.dumps(CREDENTIALS).ljust(MAX_BODY_BYTES)

    response = await client.post("/auth/signup", content=content, headers=JSON_HEADERS)

    assert response.status_code == 202


async def test_oversized_body_gets_413(client):
    response = await client.post("/auth/signup", content=b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_endless_chunked_body_gets_413(client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await client.post("/auth/signup", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
