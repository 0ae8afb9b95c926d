from datetime import datetime

from sqlalchemy import delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import PendingCode, RateLimitCounter, UserSession


async def delete_expired_rows(connection: AsyncConnection, now: datetime) -> None:
    """Locked rows are skipped, so this cannot deadlock with a request or another worker."""
    for model in (PendingCode, RateLimitCounter, UserSession):
        primary_key = model.__mapper__.primary_key
        expired_keys = (
            select(*primary_key).where(model.expires_at <= now).with_for_update(skip_locked=True)
        )
        await connection.execute(delete(model).where(tuple_(*primary_key).in_(expired_keys)))
