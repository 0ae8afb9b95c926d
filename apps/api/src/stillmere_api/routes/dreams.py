from fastapi import APIRouter, Depends

from stillmere_api.routes.dependencies import authenticate_request
from stillmere_api.routes.responses import describe_errors
from stillmere_api.schemas.dreams import DreamInterpretation, FlaggedDream, InterpretDreamRequest

router = APIRouter(prefix="/dreams", tags=["dreams"], dependencies=[Depends(authenticate_request)])


@router.post("/interpret", responses=describe_errors(401, 422, 429, 502, 504))
async def interpret_dream(body: InterpretDreamRequest) -> DreamInterpretation | FlaggedDream:
    raise NotImplementedError
