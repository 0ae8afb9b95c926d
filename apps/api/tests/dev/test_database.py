import pytest

from dev.database import create_database_if_missing, is_local_database, seed_test_logins


def test_unreachable_server_exits_with_one_line(unused_tcp_port):
    url = f"postgresql://user:secret@127.0.0.1:{unused_tcp_port}/stillmere"

    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*\Z") as exit_info:
        create_database_if_missing(url)

    assert "secret" not in str(exit_info.value)


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("postgresql://localhost/stillmere", True),
        ("postgresql://user@[::1]:5433/stillmere", True),
        ("postgresql:///stillmere?host=/var/run/postgresql", True),
        ("postgresql://db.example.com/stillmere", False),
        ("postgresql://localhost/stillmere?host=db.example.com", False),
    ],
)
def test_only_this_machine_is_local(url, expected):
    assert is_local_database(url) is expected


@pytest.mark.parametrize("email", ["member@example.com", "journal@example.com"])
async def test_login_keeps_its_id_when_seeded_again(client, database_url, email):
    credentials = {"email": email, "password": "stillmere-dev"}
    await seed_test_logins(database_url)
    user_id = (await client.post("/auth/signin", json=credentials)).json()["userId"]

    await seed_test_logins(database_url)

    assert (await client.post("/auth/signin", json=credentials)).json()["userId"] == user_id
