import pytest
from sqlalchemy import event

from stillmere_api.errors import ApiError, ErrorCode
from tests.support.api import EMAIL

UNREGISTERED_EMAIL = "nobody@example.com"
PATHS = ["signup", "verify", "signin", "password-reset", "password-reset/confirm"]

pytestmark = pytest.mark.usefixtures("auth_headers")


@pytest.fixture(autouse=True)
def fix_generated_code(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 111111)


async def post_wrong_credentials(client, path, email):
    body = {"email": email, "password": "wrong password", "code": "222222"}
    return await client.post(f"/auth/{path}", json=body)


@pytest.mark.parametrize("mail_error", [None, ApiError(ErrorCode.MAIL_UNAVAILABLE)])
@pytest.mark.parametrize("path", PATHS)
async def test_responses_do_not_reveal_registration(client, mailer, path, mail_error):
    mailer.error = mail_error

    async def collect_responses(email):
        responses = [await post_wrong_credentials(client, path, email) for _ in range(11)]
        return [(item.status_code, item.headers, item.text) for item in responses]

    assert await collect_responses(EMAIL) == await collect_responses(UNREGISTERED_EMAIL)


async def test_database_writes_do_not_depend_on_registration(app, client):
    writes = []

    def record_write(_connection, cursor, statement, *_):
        if not statement.startswith("SELECT"):
            writes.append((statement, cursor.rowcount))

    async def collect_writes(email):
        writes.clear()
        for path in PATHS:
            await post_wrong_credentials(client, path, email)
        return writes.copy()

    engine = app.state.services.database.engine.sync_engine
    event.listen(engine, "after_cursor_execute", record_write)

    assert await collect_writes(EMAIL) == await collect_writes(UNREGISTERED_EMAIL) != []
