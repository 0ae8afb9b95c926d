"""Fixed-window rate limits, shared by all workers. A window starts at its first hit."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from stillmere_api.clock import Clock
from stillmere_api.db import rate_limit_counters
from stillmere_api.db.database import Database
from stillmere_api.errors import RateLimitError
from stillmere_api.services.hashing import KeyedHasher


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta


SIGN_IN_FAILURES = RateLimit("sign_in_failures", 10, timedelta(minutes=15))
CODES_PER_DAY = RateLimit("codes_per_day", 10, timedelta(days=1))
SIGN_UP_RESEND = RateLimit("sign_up_resend", 1, timedelta(seconds=60))
PASSWORD_RESET_RESEND = RateLimit("password_reset_resend", 1, timedelta(seconds=60))
UNAUTHENTICATED_CALLS = RateLimit("unauthenticated_calls", 60, timedelta(minutes=1))
AI_CALLS_PER_MINUTE = RateLimit("ai_calls_per_minute", 30, timedelta(minutes=1))
AI_CALLS_PER_DAY = RateLimit("ai_calls_per_day", 1000, timedelta(days=1))


@dataclass(frozen=True)
class RateLimiter:
    """A `subject` is an email address, a client address or a user id. Only its hash is stored."""

    database: Database
    hasher: KeyedHasher
    clock: Clock

    async def record_hit(self, subject: str, *limits: RateLimit) -> None:
        """Count a hit against all `limits`, or raise `RateLimitError` and count it against none."""
        now = self.clock()
        limit_by_key = {self._build_key(subject, limit): limit for limit in limits}
        expiry_by_key = {key: now + limit.window for key, limit in limit_by_key.items()}
        async with self.database.begin_transaction() as connection:
            counters = await rate_limit_counters.increment_counters(connection, expiry_by_key, now)
            retry_times = [
                counter.expires_at
                for key, counter in counters.items()
                if counter.hit_count > limit_by_key[key].max_hits
            ]
            if retry_times:
                raise self._build_error(max(retry_times))

    async def revert_hit(self, subject: str, *limits: RateLimit) -> None:
        async with self.database.open_connection() as connection:
            for limit in limits:
                key = self._build_key(subject, limit)
                await rate_limit_counters.decrement_counter(connection, key)

    async def check_limit(self, subject: str, limit: RateLimit) -> None:
        """Raise `RateLimitError` if `limit` is exhausted, without counting a hit."""
        key = self._build_key(subject, limit)
        async with self.database.open_connection() as connection:
            counter = await rate_limit_counters.find_counter(connection, key, self.clock())
        if counter and counter.hit_count >= limit.max_hits:
            raise self._build_error(counter.expires_at)

    async def reset_limit(self, subject: str, limit: RateLimit) -> None:
        async with self.database.open_connection() as connection:
            await rate_limit_counters.delete_counter(connection, self._build_key(subject, limit))

    def _build_key(self, subject: str, limit: RateLimit) -> bytes:
        return self.hasher.hash_values(limit.name, subject)

    def _build_error(self, retry_at: datetime) -> RateLimitError:
        return RateLimitError(max(1, math.ceil((retry_at - self.clock()).total_seconds())))
