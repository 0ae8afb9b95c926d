from fastapi import APIRouter, Depends

from stillmere_api.routes.dependencies import authenticate_request
from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.auth import AuthSession

router = APIRouter(
    tags=["auth"], dependencies=[Depends(authenticate_request)], responses=describe_errors(401)
)


@router.post("/auth/refresh")
async def refresh_token() -> AuthSession:
    raise NotImplementedError


@router.post("/auth/signout", status_code=204)
async def sign_out() -> None:
    raise NotImplementedError


@router.delete("/account", status_code=204)
async def delete_account() -> None:
    raise NotImplementedError
