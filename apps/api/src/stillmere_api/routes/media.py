from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import FileResponse

from stillmere_api.routes.dependencies import MediaLibraryDependency, authenticate_request
from stillmere_api.routes.media_file_response import MediaFileResponse
from stillmere_api.routes.responses import ResponseDeclarations, describe_errors
from stillmere_api.schemas.media import Catalogue

# Responses need a bearer token, so shared caches must not store them.
_CACHE_CONTROL = "private, no-cache"
_NOT_MODIFIED: ResponseDeclarations = {304: {"description": "`If-None-Match` equals the ETag."}}
_FILE_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
_FILE_RESPONSES: ResponseDeclarations = {
    200: {"description": "The whole file.", "content": _FILE_CONTENT},
    206: {"description": "The requested range.", "content": _FILE_CONTENT},
    **_NOT_MODIFIED,
    **describe_errors(404, 416, 422),
}

router = APIRouter(
    prefix="/media",
    tags=["media"],
    dependencies=[Depends(authenticate_request)],
    responses=describe_errors(401),
)


@router.get("/catalogue", response_model=Catalogue, responses=_NOT_MODIFIED)
def get_catalogue(request: Request, library: MediaLibraryDependency) -> Response:
    snapshot = library.get_snapshot()
    response = Response(
        snapshot.catalogue_json, media_type="application/json", headers={"ETag": snapshot.etag}
    )
    return _apply_cache_validation(request, response)


@router.get("/file", response_class=FileResponse, responses=_FILE_RESPONSES)
@router.head("/file", include_in_schema=False)
def get_media_file(path: str, request: Request, library: MediaLibraryDependency) -> Response:
    media_file = library.get_file(path)
    response = MediaFileResponse(
        media_file.path, media_type=media_file.content_type, stat_result=media_file.stat_result
    )
    return _apply_cache_validation(request, response)


def _apply_cache_validation(request: Request, response: Response) -> Response:
    """Return 304 instead of `response` if `If-None-Match` matches its ETag."""
    headers = {"ETag": response.headers["ETag"], "Cache-Control": _CACHE_CONTROL}
    # A compressing proxy marks the ETag as weak, and clients echo that form.
    client_etags = {
        etag.strip().removeprefix("W/")
        for etag in request.headers.get("If-None-Match", "").split(",")
    }
    if client_etags & {headers["ETag"], "*"}:
        return Response(status_code=304, headers=headers)
    response.headers.update(headers)
    return response
