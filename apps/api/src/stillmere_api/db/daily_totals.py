from datetime import date
from typing import Literal

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.db.models import DailyTotal

Metric = Literal["crisis_referral", "reply_report"]


async def increment_total(
    connection: AsyncConnection, day: date, metric: Metric, label: str
) -> None:
    await connection.execute(
        insert(DailyTotal)
        .values(day=day, metric=metric, label=label, total=1)
        .on_conflict_do_update(
            index_elements=[DailyTotal.day, DailyTotal.metric, DailyTotal.label],
            set_={"total": DailyTotal.total + 1},
        )
    )
