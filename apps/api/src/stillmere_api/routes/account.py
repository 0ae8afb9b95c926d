"""The calls on the bearer token's own session and account."""

from fastapi import APIRouter

from stillmere_api.routes.dependencies import PrincipalDependency, ServicesDependency
from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.auth import AuthSession

router = APIRouter(tags=["auth"], responses=describe_errors(401))


@router.post("/auth/refresh")
async def refresh_token(
    principal: PrincipalDependency, services: ServicesDependency
) -> AuthSession:
    """Issue a new token. The old one stays valid until it expires or either is signed out."""
    return await services.sessions.refresh_session(principal)


@router.post("/auth/signout", status_code=204)
async def sign_out(principal: PrincipalDependency, services: ServicesDependency) -> None:
    await services.sessions.revoke_session(principal)


@router.delete("/account", status_code=204)
async def delete_account(principal: PrincipalDependency, services: ServicesDependency) -> None:
    await services.accounts.delete_account(principal)
