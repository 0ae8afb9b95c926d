"""Bearer tokens. A refreshed token shares its session, so one sign-out revokes both."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from uuid import UUID, uuid4

import jwt
from pydantic import BaseModel, SecretStr, ValidationError
from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.clock import Clock
from stillmere_api.db import user_sessions
from stillmere_api.db.database import Database
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.schemas.auth import AuthSession

_TOKEN_LIFETIME = timedelta(days=30)
_ALGORITHM = "HS256"


class _Claims(BaseModel):
    sub: UUID
    sid: UUID
    exp: int


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    email: str
    session_id: UUID


@dataclass(frozen=True)
class SessionService:
    database: Database
    secret: SecretStr
    clock: Clock

    async def create_session(
        self, connection: AsyncConnection, user_id: UUID, email: str
    ) -> AuthSession:
        expires_at = self.clock() + _TOKEN_LIFETIME
        session_id = await user_sessions.insert_session(connection, user_id, expires_at)
        return self._issue_token(Principal(user_id, email, session_id))

    async def refresh_session(self, principal: Principal) -> AuthSession:
        expires_at = self.clock() + _TOKEN_LIFETIME
        async with self.database.open_connection() as connection:
            await user_sessions.extend_session(connection, principal.session_id, expires_at)
        return self._issue_token(principal)

    async def revoke_session(self, principal: Principal) -> None:
        async with self.database.open_connection() as connection:
            await user_sessions.delete_session(connection, principal.session_id)

    async def authenticate_token(self, token: str) -> Principal:
        claims = self._decode_token(token)
        async with self.database.open_connection() as connection:
            status = await user_sessions.find_session_status(connection, claims.sub, claims.sid)
        if status is None:
            raise ApiError(ErrorCode.ACCOUNT_DELETED)
        if claims.exp <= self.clock().timestamp():
            raise ApiError(ErrorCode.TOKEN_EXPIRED)
        if not status.is_active:
            raise ApiError(ErrorCode.TOKEN_INVALID)
        return Principal(claims.sub, status.email, claims.sid)

    @cached_property
    def _signing_key(self) -> jwt.Key:
        return jwt.Key.load(self.secret.get_secret_value(), _ALGORITHM)

    def _decode_token(self, token: str) -> _Claims:
        try:
            payload = jwt.decode(
                token,
                self._signing_key,
                algorithms=[_ALGORITHM],
                # The caller checks `exp`, because `account_deleted` takes precedence over expiry.
                options={"verify_exp": False, "verify_iat": False},
            )
            return _Claims.model_validate(payload)
        except (jwt.InvalidTokenError, ValidationError):
            raise ApiError(ErrorCode.TOKEN_INVALID) from None

    def _issue_token(self, principal: Principal) -> AuthSession:
        now = self.clock()
        payload = {
            "sub": str(principal.user_id),
            "sid": str(principal.session_id),
            "jti": str(uuid4()),
            "iat": now,
            "exp": now + _TOKEN_LIFETIME,
        }
        token = jwt.encode(payload, self._signing_key, _ALGORITHM)
        return AuthSession(access_token=token, user_id=principal.user_id, email=principal.email)
