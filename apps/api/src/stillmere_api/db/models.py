from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class UserSession(Base):
    """One sign-in. Its bearer tokens are accepted only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PendingCode(Base):
    __tablename__ = "pending_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    password_hash: Mapped[str | None]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


class DailyTotal(Base):
    """The number of reply reports or crisis referrals on one UTC day, over all users."""

    __tablename__ = "daily_totals"

    day: Mapped[date] = mapped_column(primary_key=True)
    metric: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str] = mapped_column(primary_key=True)
    total: Mapped[int]
