"""The calls that need no bearer token."""

from fastapi import APIRouter, Depends, Response

from stillmere_api.routes.dependencies import ServicesDependency, limit_unauthenticated_calls
from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.auth import (
    AuthSession,
    ConfirmPasswordResetRequest,
    PasswordResetRequest,
    SignInRequest,
    SignUpRequest,
    VerifySignUpRequest,
)

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    dependencies=[Depends(limit_unauthenticated_calls)],
    responses=describe_errors(422, 429),
)


@router.post("/signup", status_code=202, response_class=Response)
async def sign_up(body: SignUpRequest, services: ServicesDependency) -> None:
    """Mail a code. The response is the same for a registered address."""
    await services.accounts.sign_up(body.email, body.password)


@router.post("/verify", responses=describe_errors(400))
async def verify_sign_up(body: VerifySignUpRequest, services: ServicesDependency) -> AuthSession:
    """Create the account. `password` must be that of the sign-up that sent `code`."""
    return await services.accounts.verify_sign_up(body.email, body.password, body.code)


@router.post("/signin", responses=describe_errors(401))
async def sign_in(body: SignInRequest, services: ServicesDependency) -> AuthSession:
    return await services.accounts.sign_in(body.email, body.password)


@router.post("/password-reset", status_code=202, response_class=Response)
async def request_password_reset(body: PasswordResetRequest, services: ServicesDependency) -> None:
    """Mail a code. The response is the same for an unregistered address."""
    await services.accounts.request_password_reset(body.email)


@router.post("/password-reset/confirm", responses=describe_errors(400))
async def confirm_password_reset(
    body: ConfirmPasswordResetRequest, services: ServicesDependency
) -> AuthSession:
    """Set the password and revoke every other token."""
    return await services.accounts.confirm_password_reset(body.email, body.password, body.code)
