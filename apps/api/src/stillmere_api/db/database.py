import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, exc, make_url, select
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from stillmere_api.errors import ApiError, ErrorCode

_TIMEOUT_SECONDS = 5
# In a burst of streams, requests queue for seconds although PostgreSQL is healthy.
_POOL_TIMEOUT_SECONDS = 20
_LIBPQ_DEFAULTS = {
    "connect_timeout": str(_TIMEOUT_SECONDS),
    "tcp_user_timeout": str(_TIMEOUT_SECONDS * 1000),
}

logger = logging.getLogger(__name__)


def build_engine_url(database_url: str) -> URL:
    """Add the driver and default timeouts to a plain postgresql:// URL."""
    url = make_url(database_url)
    return url.set(drivername="postgresql+psycopg", query={**_LIBPQ_DEFAULTS, **url.query})


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            build_engine_url(database_url),
            # Most requests run single statements, which need no BEGIN and COMMIT round trips.
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=10,
            max_overflow=0,
            pool_timeout=_POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
        )

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection that commits each statement."""
        try:
            async with self.engine.connect() as connection:
                yield connection
        except (exc.OperationalError, exc.InterfaceError, exc.TimeoutError) as error:
            logger.error("PostgreSQL at DATABASE_URL is unavailable: %s", type(error).__name__)
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE) from None

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncConnection]:
        async with self.open_connection() as connection:
            await connection.execution_options(isolation_level="READ COMMITTED")
            async with connection.begin():
                yield connection

    async def check_connection(self) -> None:
        async with self.open_connection() as connection:
            await connection.execute(select(1))
