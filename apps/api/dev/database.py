"""Prepares the development database."""

import os

from sqlalchemy import URL, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from stillmere_api.db.database import Database, build_engine_url
from stillmere_api.db.migrate import connect_or_exit
from stillmere_api.db.users import insert_user
from stillmere_api.services.hashing import PasswordHasher

TEST_LOGIN_EMAILS = ("member@example.com", "journal@example.com")
TEST_LOGIN_PASSWORD = "stillmere-dev"


def create_database_if_missing(database_url: str) -> None:
    url = build_engine_url(database_url)
    if _can_connect(url):
        return
    with connect_or_exit(url.set(database="postgres")) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        database_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if url.database and url.database not in database_names:
            name = connection.dialect.identifier_preparer.quote(url.database)
            connection.exec_driver_sql(f"CREATE DATABASE {name}")


def _can_connect(url: URL) -> bool:
    try:
        create_engine(url, poolclass=NullPool).connect().close()
    except OperationalError:
        return False
    return True


def is_local_database(database_url: str) -> bool:
    """Return whether the host that libpq would use is a loopback address or a Unix socket."""
    url = build_engine_url(database_url)
    host = url.query.get("hostaddr") or url.query.get("host") or url.host or os.getenv("PGHOST")
    return not host or host in {"localhost", "127.0.0.1", "::1"} or str(host).startswith("/")


async def seed_test_logins(database_url: str) -> None:
    """Create the missing test logins. An existing one keeps its id and password."""
    password_hash = await PasswordHasher().hash_password(TEST_LOGIN_PASSWORD)
    database = Database(database_url)
    async with database.open_connection() as connection:
        for email in TEST_LOGIN_EMAILS:
            await insert_user(connection, email, password_hash)
    await database.engine.dispose()
