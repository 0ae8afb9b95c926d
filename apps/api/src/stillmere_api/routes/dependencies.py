"""Route dependencies. All are coroutines, because FastAPI runs plain functions in a thread."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stillmere_api.errors import ApiError, ErrorCode
from stillmere_api.media.library import MediaLibrary
from stillmere_api.services import rate_limits
from stillmere_api.services.client_address import normalize_client_address
from stillmere_api.services.container import Services
from stillmere_api.services.sessions import Principal

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def get_media_library(request: Request) -> MediaLibrary:
    media_library: MediaLibrary = request.app.state.media_library
    return media_library


ServicesDependency = Annotated[Services, Depends(get_services)]
MediaLibraryDependency = Annotated[MediaLibrary, Depends(get_media_library)]


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    services: ServicesDependency,
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.TOKEN_INVALID)
    return await services.sessions.authenticate_token(credentials.credentials)


PrincipalDependency = Annotated[Principal, Depends(authenticate_request)]


async def limit_unauthenticated_calls(request: Request, services: ServicesDependency) -> None:
    # Uvicorn takes the address from X-Forwarded-For if the proxy is in FORWARDED_ALLOW_IPS.
    subject = normalize_client_address(request.client.host if request.client else "unknown")
    await services.rate_limiter.record_hit(subject, rate_limits.UNAUTHENTICATED_CALLS)


async def limit_ai_calls(principal: PrincipalDependency, services: ServicesDependency) -> None:
    await services.rate_limiter.record_hit(
        str(principal.user_id), rate_limits.AI_CALLS_PER_MINUTE, rate_limits.AI_CALLS_PER_DAY
    )
