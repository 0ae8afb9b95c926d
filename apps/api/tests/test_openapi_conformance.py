"""Schemathesis sends seeded valid and invalid requests to the app, in this process."""

import pytest
import schemathesis
from schemathesis import checks
from schemathesis.python.asgi import ASGIClient, shutdown_lifespans

from dev.stand_in_model import StandInModel
from stillmere_api.app import create_app, create_base_app
from tests.support.api import CREDENTIALS, build_auth_headers

CONFIG = {
    "seed": 1,
    "suppress-health-check": ["all"],
    "generation": {"max-examples": 20, "database": "none"},
}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def load_schema():
    document = create_base_app().openapi()
    # The document describes an event's `data`, and Schemathesis validates the whole event.
    stream = document["paths"]["/chat"]["post"]["responses"]["200"]["content"]["text/event-stream"]
    data_schema = {"contentMediaType": "application/json", "contentSchema": stream["schema"]}
    stream["schema"] = {"type": "object", "required": ["data"], "properties": {"data": data_schema}}
    return schemathesis.openapi.from_dict(document, config=schemathesis.Config.from_dict(CONFIG))


schema = load_schema()


@pytest.fixture
def settings_overrides(storage):
    return {"media_directory": storage.directory}


@pytest.fixture
def client(request, settings, mailer, clock):
    request.getfixturevalue("connection")
    app = create_app(settings, StandInModel(word_delay_seconds=0), mailer, clock)
    with ASGIClient(app) as client:
        yield client
    shutdown_lifespans()


@pytest.fixture
def auth_headers(client, mailer):
    client.post("/auth/signup", json=CREDENTIALS)
    body = {**CREDENTIALS, "code": mailer.find_last_code()}
    return build_auth_headers(client.post("/auth/verify", json=body))


@schema.parametrize()
def test_response_is_documented_and_not_a_server_error(case, client, auth_headers, clock):
    # Otherwise most requests would end at a rate limit.
    clock.advance(minutes=2)

    case.call_and_validate(client.base_url, client, auth_headers, CHECKS)
