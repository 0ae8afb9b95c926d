import hmac
import unicodedata

from anyio import CapacityLimiter, to_thread
from pwdlib import PasswordHash

# One Argon2 hash takes 64 MiB, and more parallel hashes starve the event loop of CPU.
_MAX_CONCURRENT_HASHES = 2


class PasswordHasher:
    def __init__(self) -> None:
        self._argon2 = PasswordHash.recommended()
        self._limiter = CapacityLimiter(_MAX_CONCURRENT_HASHES)

    async def hash_password(self, password: str) -> str:
        return await to_thread.run_sync(
            self._argon2.hash, _normalize_password(password), limiter=self._limiter
        )

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """A `password_hash` of None takes as long as a mismatch, so timing reveals no account."""
        if password_hash is None:
            await self.hash_password(password)
            return False
        return await to_thread.run_sync(
            self._argon2.verify, _normalize_password(password), password_hash, limiter=self._limiter
        )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose accented letters.
    return unicodedata.normalize("NFKC", password)


class KeyedHasher:
    """Hashes low-entropy values, which a plain hash would not protect in a database dump."""

    def __init__(self, secret: str) -> None:
        self._key = hmac.digest(secret.encode(), b"keyed-hash", "sha256")

    def hash_values(self, *values: str) -> bytes:
        return hmac.digest(self._key, "\0".join(values).encode(), "sha256")
