"""The calls that need no bearer token."""

from fastapi import APIRouter, Response

from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.auth import (
    AuthSession,
    ConfirmPasswordResetRequest,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
    VerifySignUpRequest,
)

router = APIRouter(prefix="/auth", tags=["auth"], responses=describe_errors(422, 429))


@router.post("/signup", status_code=202, response_class=Response)
async def sign_up(body: SignUpRequest) -> None:
    """Mail a code. The response is the same for a registered address."""
    raise NotImplementedError


@router.post("/verify", responses=describe_errors(400))
async def verify_sign_up(body: VerifySignUpRequest) -> AuthSession:
    """Create the account. `password` must be that of the sign-up that sent `code`."""
    raise NotImplementedError


@router.post("/signin", responses=describe_errors(401))
async def sign_in(body: SignInRequest) -> AuthSession:
    raise NotImplementedError


@router.post("/password-reset", status_code=202, response_class=Response)
async def request_password_reset(body: PasswordResetRequest) -> None:
    """Mail a code. The response is the same for an unregistered address."""
    raise NotImplementedError


@router.post("/password-reset/confirm", responses=describe_errors(400))
async def confirm_password_reset(body: ConfirmPasswordResetRequest) -> AuthSession:
    """Set the password and revoke every other token."""
    raise NotImplementedError
