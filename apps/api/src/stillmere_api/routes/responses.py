"""OpenAPI declarations of error responses."""

from stillmere_api.schemas.errors import ErrorResponse

ResponseDeclarations = dict[int | str, dict[str, object]]

# Explicit, because the default reason phrases differ between Python versions.
_DESCRIPTIONS = {
    400: "The code is wrong, expired or used.",
    401: "The credentials or the bearer token are not accepted.",
    404: "The resource does not exist.",
    413: "The request body exceeds 1 MB.",
    416: "The range is outside the file.",
    422: "The request is invalid.",
    429: "A rate limit is exceeded. `Retry-After` gives the delay in seconds.",
    500: "An unexpected error occurred.",
    502: "The model refused, was interrupted or returned invalid output.",
    503: "The database, mail server, model or media storage is unavailable.",
    504: "The model timed out.",
}


def describe_errors(*status_codes: int) -> ResponseDeclarations:
    return {
        status_code: {"model": ErrorResponse, "description": _DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }
