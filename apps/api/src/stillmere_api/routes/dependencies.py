from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stillmere_api.media.library import MediaLibrary

_bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> None:
    raise NotImplementedError


async def get_media_library(request: Request) -> MediaLibrary:
    media_library: MediaLibrary = request.app.state.media_library
    return media_library


MediaLibraryDependency = Annotated[MediaLibrary, Depends(get_media_library)]
