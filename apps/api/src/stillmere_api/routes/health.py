from fastapi import APIRouter

from stillmere_api.routes.dependencies import ServicesDependency
from stillmere_api.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(services: ServicesDependency) -> Health:
    await services.database.check_connection()
    return Health(status="ok")
