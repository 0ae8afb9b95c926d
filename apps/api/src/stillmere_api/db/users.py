from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import PendingCode, User


@dataclass(frozen=True)
class Credentials:
    user_id: UUID
    password_hash: str


async def find_credentials(
    connection: AsyncConnection, email: str, *, lock: bool = False
) -> Credentials | None:
    """With `lock`, the row cannot change until the transaction ends."""
    statement = select(User.id, User.password_hash).where(User.email == email)
    result = await connection.execute(statement.with_for_update(read=True) if lock else statement)
    row = result.first()
    return Credentials(*row) if row else None


async def insert_user(connection: AsyncConnection, email: str, password_hash: str) -> UUID | None:
    """Return the new user's id, or None if `email` is registered."""
    statement = insert(User).values(email=email, password_hash=password_hash)
    return await connection.scalar(statement.on_conflict_do_nothing().returning(User.id))


async def update_password(
    connection: AsyncConnection, email: str, password_hash: str
) -> UUID | None:
    """Return the user's id, or None if `email` is not registered."""
    statement = update(User).where(User.email == email).values(password_hash=password_hash)
    return await connection.scalar(statement.returning(User.id))


async def delete_user(connection: AsyncConnection, email: str) -> None:
    await connection.execute(delete(PendingCode).where(PendingCode.email == email))
    await connection.execute(delete(User).where(User.email == email))
