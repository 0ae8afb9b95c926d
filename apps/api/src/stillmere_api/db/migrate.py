"""The `stillmere-migrate` command. It needs only the installed package and DATABASE_URL."""

from importlib.resources import files

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError

from stillmere_api.settings import DatabaseSettings, load_settings


def connect_or_exit(url: URL) -> Connection:
    try:
        return create_engine(url, poolclass=NullPool).connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL. Check DATABASE_URL ({reason}).") from None


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(files("migrations")))
    command.upgrade(config, "head")


def main() -> None:
    migrate_database(load_settings(DatabaseSettings).database_url)
