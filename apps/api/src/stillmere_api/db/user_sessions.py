from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import User, UserSession


@dataclass(frozen=True)
class SessionStatus:
    email: str
    is_active: bool


async def find_session_status(
    connection: AsyncConnection, user_id: UUID, session_id: UUID
) -> SessionStatus | None:
    """Return None if the user does not exist."""
    is_active = exists().where(UserSession.id == session_id, UserSession.user_id == User.id)
    result = await connection.execute(select(User.email, is_active).where(User.id == user_id))
    row = result.first()
    return SessionStatus(*row) if row else None


async def insert_session(connection: AsyncConnection, user_id: UUID, expires_at: datetime) -> UUID:
    session_id = uuid4()
    await connection.execute(
        insert(UserSession).values(id=session_id, user_id=user_id, expires_at=expires_at)
    )
    return session_id


async def extend_session(
    connection: AsyncConnection, session_id: UUID, expires_at: datetime
) -> None:
    await connection.execute(
        update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
    )


async def delete_session(connection: AsyncConnection, session_id: UUID) -> None:
    await connection.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_all_sessions(connection: AsyncConnection, user_id: UUID) -> None:
    await connection.execute(delete(UserSession).where(UserSession.user_id == user_id))
