from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import (
    ARRAY,
    DateTime,
    LargeBinary,
    bindparam,
    case,
    delete,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import RateLimitCounter


@dataclass(frozen=True)
class CounterState:
    hit_count: int
    expires_at: datetime


# Array parameters give one cacheable statement for any number of counters.
_INSERT = insert(RateLimitCounter).from_select(
    ["key", "expires_at", "hit_count"],
    select(
        func.unnest(bindparam("keys", type_=ARRAY(LargeBinary))),
        func.unnest(bindparam("expiry_times", type_=ARRAY(DateTime(timezone=True)))),
        literal(1),
    ),
)
_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
_INCREMENT = _INSERT.on_conflict_do_update(
    index_elements=[RateLimitCounter.key],
    set_={
        "hit_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.hit_count + 1),
        "expires_at": case(
            (_IS_EXPIRED, _INSERT.excluded.expires_at), else_=RateLimitCounter.expires_at
        ),
    },
).returning(RateLimitCounter.key, RateLimitCounter.hit_count, RateLimitCounter.expires_at)


async def increment_counters(
    connection: AsyncConnection, expiry_by_key: Mapping[bytes, datetime], now: datetime
) -> dict[bytes, CounterState]:
    """Add one hit to each key atomically. A new or expired counter gets the given expiry."""
    rows = await connection.execute(
        _INCREMENT,
        {"keys": list(expiry_by_key), "expiry_times": list(expiry_by_key.values()), "now": now},
    )
    return {key: CounterState(hit_count, expires_at) for key, hit_count, expires_at in rows}


async def decrement_counter(connection: AsyncConnection, key: bytes) -> None:
    """Remove one hit. The last hit takes the row with it, so the next one starts a new window."""
    await connection.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == key, RateLimitCounter.hit_count > 0)
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )
    await connection.execute(delete(RateLimitCounter).filter_by(key=key, hit_count=0))


async def find_counter(
    connection: AsyncConnection, key: bytes, now: datetime
) -> CounterState | None:
    result = await connection.execute(
        select(RateLimitCounter.hit_count, RateLimitCounter.expires_at).where(
            RateLimitCounter.key == key, RateLimitCounter.expires_at > now
        )
    )
    row = result.first()
    return CounterState(*row) if row else None


async def delete_counter(connection: AsyncConnection, key: bytes) -> None:
    await connection.execute(delete(RateLimitCounter).filter_by(key=key))
