from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from stillmere_api.schemas.base import ApiModel
from stillmere_api.schemas.common import TrimmedText


def _reject_encoded_word(email: str) -> str:
    # A mail header would decode it (RFC 2047), and so name another recipient.
    if "=?" in email:
        raise ValueError("email must not contain '=?'")
    return email


# EmailStr strips surrounding whitespace, but lowercases only the domain.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(_reject_encoded_word)]
Password = Annotated[str, Field(min_length=8, max_length=128, repr=False)]
VerificationCode = Annotated[TrimmedText, Field(pattern=r"^[0-9]{6}$", repr=False)]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: Password


class VerifySignUpRequest(SignUpRequest):
    code: VerificationCode


class SignInRequest(ApiModel):
    email: EmailAddress
    # A password below the sign-up minimum is a wrong password, not a malformed request.
    password: str = Field(min_length=1, max_length=128, repr=False)


class PasswordResetRequest(ApiModel):
    email: EmailAddress


class ConfirmPasswordResetRequest(PasswordResetRequest):
    code: VerificationCode
    password: Password


class AuthSession(ApiModel):
    access_token: str = Field(repr=False, description="A JWT that is valid for 30 days.")
    user_id: UUID
    email: str
