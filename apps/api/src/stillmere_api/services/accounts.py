"""Account use cases. No result or error depends on whether an address is registered."""

from dataclasses import dataclass

from stillmere_api.db import user_sessions, users
from stillmere_api.db.database import Database
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.schemas.auth import AuthSession
from stillmere_api.services.codes import CodeService
from stillmere_api.services.hashing import PasswordHasher
from stillmere_api.services.mail_templates import (
    ALREADY_REGISTERED,
    NOT_REGISTERED,
    PASSWORD_RESET_CODE,
    SIGN_UP_CODE,
)
from stillmere_api.services.rate_limits import SIGN_IN_FAILURES, RateLimiter
from stillmere_api.services.sessions import Principal, SessionService


@dataclass(frozen=True)
class AccountService:
    database: Database
    codes: CodeService
    sessions: SessionService
    rate_limiter: RateLimiter
    hasher: PasswordHasher

    async def sign_up(self, email: str, password: str) -> None:
        password_hash = await self.hasher.hash_password(password)
        template = ALREADY_REGISTERED if await self._find_credentials(email) else SIGN_UP_CODE
        await self.codes.send_code(email, "sign_up", template, password_hash)

    async def verify_sign_up(self, email: str, password: str, code: str) -> AuthSession:
        stored_code = await self.codes.verify_code(email, "sign_up", code)
        # Otherwise the owner of `email` could confirm a stranger's sign-up and its password.
        password_hash = stored_code.password_hash
        if not password_hash or not await self.hasher.verify_password(password, password_hash):
            raise ApiError(ErrorCode.CODE_INVALID)
        async with self.database.begin_transaction() as connection:
            await self.codes.consume_code(connection, stored_code)
            user_id = await users.insert_user(connection, email, password_hash)
            if user_id is None:
                raise ApiError(ErrorCode.CODE_INVALID)
            return await self.sessions.create_session(connection, user_id, email)

    async def sign_in(self, email: str, password: str) -> AuthSession:
        credentials = await self._verify_credentials(email, password)
        async with self.database.begin_transaction() as connection:
            # A password reset or a deletion may have committed during verification.
            if await users.find_credentials(connection, email, lock=True) != credentials:
                raise ApiError(ErrorCode.CREDENTIALS_INVALID)
            return await self.sessions.create_session(connection, credentials.user_id, email)

    async def request_password_reset(self, email: str) -> None:
        template = PASSWORD_RESET_CODE if await self._find_credentials(email) else NOT_REGISTERED
        await self.codes.send_code(email, "password_reset", template)

    async def confirm_password_reset(self, email: str, password: str, code: str) -> AuthSession:
        stored_code = await self.codes.verify_code(email, "password_reset", code)
        password_hash = await self.hasher.hash_password(password)
        await self.rate_limiter.reset_limit(email, SIGN_IN_FAILURES)
        async with self.database.begin_transaction() as connection:
            await self.codes.consume_code(connection, stored_code)
            user_id = await users.update_password(connection, email, password_hash)
            if user_id is None:
                raise ApiError(ErrorCode.CODE_INVALID)
            await user_sessions.delete_all_sessions(connection, user_id)
            return await self.sessions.create_session(connection, user_id, email)

    async def delete_account(self, principal: Principal) -> None:
        async with self.database.begin_transaction() as connection:
            await users.delete_user(connection, principal.email)

    async def _verify_credentials(self, email: str, password: str) -> users.Credentials:
        await self.rate_limiter.check_limit(email, SIGN_IN_FAILURES)
        credentials = await self._find_credentials(email)
        password_hash = credentials.password_hash if credentials else None
        is_verified = await self.hasher.verify_password(password, password_hash)
        if credentials is None or not is_verified:
            await self.rate_limiter.record_hit(email, SIGN_IN_FAILURES)
            raise ApiError(ErrorCode.CREDENTIALS_INVALID)
        # Concurrent attempts all pass the first check before any failure is recorded.
        await self.rate_limiter.check_limit(email, SIGN_IN_FAILURES)
        return credentials

    async def _find_credentials(self, email: str) -> users.Credentials | None:
        async with self.database.open_connection() as connection:
            return await users.find_credentials(connection, email)
