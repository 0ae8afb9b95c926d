"""Single-use codes that prove control of an email address."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncConnection

from stillmere_api.clock import Clock
from stillmere_api.db import pending_codes
from stillmere_api.db.database import Database
from stillmere_api.db.pending_codes import CodePurpose, StoredCode
from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.mailer import Mail, Mailer
from stillmere_api.services import rate_limits
from stillmere_api.services.hashing import KeyedHasher
from stillmere_api.services.mail_templates import MailTemplate

_CODE_LIFETIME = timedelta(minutes=10)
_MAX_ATTEMPTS = 5
_RESEND_LIMITS = {
    "sign_up": rate_limits.SIGN_UP_RESEND,
    "password_reset": rate_limits.PASSWORD_RESET_RESEND,
}


@dataclass(frozen=True)
class CodeService:
    database: Database
    mailer: Mailer
    rate_limiter: rate_limits.RateLimiter
    hasher: KeyedHasher
    clock: Clock

    async def send_code(
        self,
        email: str,
        purpose: CodePurpose,
        template: MailTemplate,
        password_hash: str | None = None,
    ) -> None:
        """The code is stored after delivery, so a failed delivery leaves the previous one valid.

        It is stored even if `template` omits it. Otherwise the duration of this call and of
        `verify_code` would reveal whether `email` is registered.
        """
        code = f"{secrets.randbelow(1_000_000):06d}"
        mail = Mail(email, template.subject, template.body.format(code=code))
        await self._send_mail(mail, purpose)
        code_hash = self.hasher.hash_values(purpose, email, code)
        stored_code = StoredCode(email, purpose, code_hash, password_hash)
        async with self.database.open_connection() as connection:
            await pending_codes.replace_code(connection, stored_code, self.clock() + _CODE_LIFETIME)

    async def verify_code(self, email: str, purpose: CodePurpose, code: str) -> StoredCode:
        async with self.database.open_connection() as connection:
            stored_code = await pending_codes.claim_attempt(
                connection, email, purpose, max_attempts=_MAX_ATTEMPTS, now=self.clock()
            )
        code_hash = self.hasher.hash_values(purpose, email, code)
        if stored_code is None or not hmac.compare_digest(stored_code.code_hash, code_hash):
            raise ApiError(ErrorCode.CODE_INVALID)
        return stored_code

    async def consume_code(self, connection: AsyncConnection, stored_code: StoredCode) -> None:
        if not await pending_codes.delete_code(connection, stored_code):
            raise ApiError(ErrorCode.CODE_INVALID)

    async def _send_mail(self, mail: Mail, purpose: CodePurpose) -> None:
        limits = (_RESEND_LIMITS[purpose], rate_limits.CODES_PER_DAY)
        await self.rate_limiter.record_hit(mail.recipient, *limits)
        try:
            await self.mailer.send_mail(mail)
        except ApiError:
            await self.rate_limiter.revert_hit(mail.recipient, *limits)
            raise
