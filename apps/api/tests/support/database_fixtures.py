import os

import pytest
from sqlalchemy import func, select

from dev.database import create_database_if_missing
from stillmere_api.db.database import build_engine_url
from stillmere_api.db.migrate import connect_or_exit, migrate_database
from stillmere_api.db.models import Base


@pytest.fixture(scope="session")
def database_url():
    url = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/stillmere_test")
    try:
        create_database_if_missing(url)
    except SystemExit as error:
        pytest.exit(str(error).replace("DATABASE_URL", "TEST_DATABASE_URL"), returncode=1)
    migrate_database(url)
    return url


@pytest.fixture
def connection(database_url):
    """A synchronous connection to the emptied test database."""
    with connect_or_exit(build_engine_url(database_url)) as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT")
        # Held until the connection closes, so that concurrent test runs do not share rows.
        connection.execute(select(func.pg_advisory_lock(func.hashtext("stillmere-test"))))
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
        yield connection


@pytest.fixture
def dump_database(connection):
    tables = Base.metadata.sorted_tables
    return lambda: repr(
        [tuple(row) for table in tables for row in connection.execute(table.select())]
    )
