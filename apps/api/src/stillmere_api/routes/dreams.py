from fastapi import APIRouter, Depends

from stillmere_api.routes.dependencies import ServicesDependency, limit_ai_calls
from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.dreams import DreamInterpretation, FlaggedDream, InterpretDreamRequest

router = APIRouter(prefix="/dreams", tags=["dreams"], dependencies=[Depends(limit_ai_calls)])


@router.post("/interpret", responses=describe_errors(401, 422, 429, 502, 504))
async def interpret_dream(
    body: InterpretDreamRequest, services: ServicesDependency
) -> DreamInterpretation | FlaggedDream:
    return await services.dreams.interpret_dream(body)
