import pytest
from sqlalchemy import select

from stillmere_api.db.models import PendingCode, RateLimitCounter, User, UserSession
from stillmere_api.jobs.scheduler import create_scheduler
from tests.support.api import EMAIL, build_auth_headers


@pytest.fixture
def run_cleanup(app, clock):
    [job] = create_scheduler(app.state.services.database, clock).get_jobs()
    return job.func


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        ({"minutes": 9}, {User, UserSession, RateLimitCounter, PendingCode}),
        ({"minutes": 10}, {User, UserSession, RateLimitCounter}),
        ({"days": 1}, {User, UserSession}),
        ({"days": 30}, {User}),
    ],
)
async def test_cleanup_deletes_only_expired_rows(
    signed_in_client, clock, connection, run_cleanup, age, expected_models
):
    await signed_in_client.post("/auth/password-reset", json={"email": EMAIL})
    clock.advance(**age)

    await run_cleanup()

    models = (User, UserSession, RateLimitCounter, PendingCode)
    assert {model for model in models if connection.execute(select(model)).all()} == expected_models


async def test_cleanup_keeps_a_refreshed_session(signed_in_client, clock, run_cleanup):
    clock.advance(days=20)
    headers = build_auth_headers(await signed_in_client.post("/auth/refresh"))
    clock.advance(days=20)

    await run_cleanup()

    assert (await signed_in_client.post("/auth/refresh", headers=headers)).status_code == 200
