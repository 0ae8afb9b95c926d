"""Periodic jobs. Every worker runs every job, so each must be idempotent."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stillmere_api.clock import Clock
from stillmere_api.db.database import Database
from stillmere_api.db.expired_rows import delete_expired_rows


def create_scheduler(database: Database, clock: Clock) -> AsyncIOScheduler:
    async def run_cleanup() -> None:
        async with database.open_connection() as connection:
            await delete_expired_rows(connection, clock())

    scheduler = AsyncIOScheduler(timezone="UTC")
    scheduler.add_job(run_cleanup, "interval", minutes=10, jitter=60, misfire_grace_time=None)
    return scheduler
