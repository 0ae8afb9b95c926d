from contextlib import suppress

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from stillmere_api.db.models import Base
from stillmere_api.db.users import insert_user
from tests.support.api import EMAIL


@pytest.fixture
def database(app):
    return app.state.services.database


def test_migrations_match_the_models(connection):
    differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


async def test_failed_transaction_is_rolled_back(database, dump_database):
    with suppress(RuntimeError):
        async with database.begin_transaction() as connection:
            await insert_user(connection, EMAIL, "hash")
            raise RuntimeError

    assert EMAIL not in dump_database()


async def test_connection_autocommits_again_after_a_transaction(database, dump_database):
    async with database.begin_transaction() as connection:
        await insert_user(connection, "grace@example.com", "hash")

    async with database.open_connection() as connection:
        await insert_user(connection, EMAIL, "hash")

    assert EMAIL in dump_database()
