import re

import pytest

from dev.app import create_dev_app
from dev.settings import DevSettings
from tests.support.api import CREDENTIALS

pytestmark = pytest.mark.usefixtures("environment", "connection")


@pytest.fixture
async def app(database_url):
    app = create_dev_app(DevSettings(database_url=database_url))
    async with app.router.lifespan_context(app):
        yield app


async def test_preview_origin_can_read_retry_after_and_etag(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:19006"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:19006"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After, ETag"


async def test_other_origin_is_not_allowed(client):
    response = await client.get("/health", headers={"Origin": "http://localhost.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_printed_code_completes_sign_up(client, capsys):
    await client.post("/auth/signup", json=CREDENTIALS)
    [code] = re.findall(r"\b\d{6}\b", capsys.readouterr().out)

    response = await client.post("/auth/verify", json={**CREDENTIALS, "code": code})

    assert response.status_code == 200
