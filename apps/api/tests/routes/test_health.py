import pytest
from sqlalchemy import func, select

from tests.support.api import CREDENTIALS, get_error


async def test_health_is_ok_with_a_database(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_terminated_connection_is_replaced(app, client, connection):
    async with app.state.services.database.open_connection() as pooled_connection:
        backend_id = await pooled_connection.scalar(select(func.pg_backend_pid()))
    connection.execute(select(func.pg_terminate_backend(backend_id, 60_000)))

    response = await client.get("/health")

    assert response.status_code == 200


class TestUnreachableDatabase:
    @pytest.fixture
    def settings_overrides(self, unused_tcp_port):
        return {"database_url": f"postgresql://127.0.0.1:{unused_tcp_port}/stillmere"}

    @pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("POST", "/auth/signin")])
    async def test_request_gets_503(self, client, method, path):
        response = await client.request(method, path, json=CREDENTIALS)

        assert get_error(response) == (503, "database_unavailable")

    async def test_log_names_the_setting(self, client, caplog):
        await client.get("/health")

        assert "DATABASE_URL" in caplog.text
