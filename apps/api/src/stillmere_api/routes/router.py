from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from stillmere_api.routes import account, auth, chat, dreams, health, media
from stillmere_api.routes.responses import describe_errors


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=_get_operation_id, responses=describe_errors(413, 500, 503)
)
for module in (auth, account, chat, dreams, media, health):
    api_router.include_router(module.router)
