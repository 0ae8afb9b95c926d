from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from stillmere_api.routes.dependencies import MediaLibraryDependency, authenticate_request
from stillmere_api.routes.responses import ResponseDeclarations, describe_errors
from stillmere_api.schemas.media import Catalogue

_FILE_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
_FILE_RESPONSES: ResponseDeclarations = {
    200: {"description": "The whole file.", "content": _FILE_CONTENT},
    206: {"description": "The requested range.", "content": _FILE_CONTENT},
    **describe_errors(404, 416, 422),
}

router = APIRouter(
    prefix="/media",
    tags=["media"],
    dependencies=[Depends(authenticate_request)],
    responses=describe_errors(401),
)


@router.get("/catalogue", responses={304: {"description": "`If-None-Match` equals the ETag."}})
async def get_catalogue(library: MediaLibraryDependency) -> Catalogue:
    raise NotImplementedError


@router.get("/file", response_class=FileResponse, responses=_FILE_RESPONSES)
@router.head("/file", include_in_schema=False)
async def get_media_file(path: str, library: MediaLibraryDependency) -> FileResponse:
    raise NotImplementedError
