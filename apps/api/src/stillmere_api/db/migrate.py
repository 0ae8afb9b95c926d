"""The `stillmere-migrate` command. It needs only the installed package and DATABASE_URL."""

from argparse import ArgumentParser
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError

from stillmere_api.settings import DatabaseSettings, load_settings

_PACKAGE_DIRECTORY = Path(__file__).parents[1]
_WHEEL_MIGRATIONS = _PACKAGE_DIRECTORY / "migrations"
_CHECKOUT_MIGRATIONS = _PACKAGE_DIRECTORY.parents[1] / "migrations"


def connect_or_exit(url: URL) -> Connection:
    try:
        return create_engine(url, poolclass=NullPool).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL. Check DATABASE_URL ({reason}).") from None


def migrate_database(database_url: str) -> None:
    directory = _WHEEL_MIGRATIONS if _WHEEL_MIGRATIONS.is_dir() else _CHECKOUT_MIGRATIONS
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(directory))
    command.upgrade(config, "head")


def main() -> None:
    ArgumentParser(description="Apply the pending migrations to DATABASE_URL.").parse_args()
    migrate_database(load_settings(DatabaseSettings).database_url)
