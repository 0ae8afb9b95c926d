"""The development entry point: `poetry run python -m dev`."""

import asyncio

import uvicorn

from dev import database
from dev.app import create_dev_app
from dev.settings import DevSettings
from stillmere_api.db.migrate import migrate_database
from stillmere_api.logs import configure_logging
from stillmere_api.settings import load_settings


def main() -> None:
    configure_logging()
    settings = load_settings(DevSettings)
    database.create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    if database.is_local_database(settings.database_url):
        asyncio.run(database.seed_test_logins(settings.database_url))
        emails = " and ".join(database.TEST_LOGIN_EMAILS)
        print(f"Test logins: {emails}, password {database.TEST_LOGIN_PASSWORD}", flush=True)
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port)


if __name__ == "__main__":
    main()
