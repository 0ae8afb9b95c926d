from fastapi import APIRouter

from stillmere_api.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> Health:
    raise NotImplementedError
