from dataclasses import asdict, dataclass
from datetime import datetime
from typing import Literal

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import PendingCode

CodePurpose = Literal["sign_up", "password_reset"]


@dataclass(frozen=True)
class StoredCode:
    email: str
    purpose: CodePurpose
    code_hash: bytes
    password_hash: str | None


async def replace_code(connection: AsyncConnection, code: StoredCode, expires_at: datetime) -> None:
    values = {**asdict(code), "attempt_count": 0, "expires_at": expires_at}
    await connection.execute(
        insert(PendingCode)
        .values(values)
        .on_conflict_do_update(index_elements=[PendingCode.email, PendingCode.purpose], set_=values)
    )


async def claim_attempt(
    connection: AsyncConnection,
    email: str,
    purpose: CodePurpose,
    *,
    max_attempts: int,
    now: datetime,
) -> StoredCode | None:
    """Count one attempt and return the code, or None if it is missing, expired or exhausted."""
    result = await connection.execute(
        update(PendingCode)
        .filter_by(email=email, purpose=purpose)
        .where(PendingCode.attempt_count < max_attempts, PendingCode.expires_at > now)
        .values(attempt_count=PendingCode.attempt_count + 1)
        .returning(PendingCode.code_hash, PendingCode.password_hash)
    )
    row = result.first()
    return StoredCode(email, purpose, *row) if row else None


async def delete_code(connection: AsyncConnection, code: StoredCode) -> bool:
    """Return False if a concurrent request has deleted or replaced `code`."""
    result = await connection.execute(delete(PendingCode).filter_by(**asdict(code)))
    return result.rowcount == 1
