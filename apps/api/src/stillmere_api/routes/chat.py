from fastapi import APIRouter, Depends, Response
from sse_starlette import EventSourceResponse

from stillmere_api.routes.dependencies import authenticate_request
from stillmere_api.routes.responses import ResponseDeclarations, describe_errors
from stillmere_api.schemas.chat import ChatRequest
from stillmere_api.schemas.chat_events import ChatEvent
from stillmere_api.schemas.moderation import ModerationRequest, ModerationResult, ReportRequest

_EVENT_STREAM_RESPONSE: ResponseDeclarations = {
    200: {"content": {"text/event-stream": {"schema": {"$ref": "#/components/schemas/ChatEvent"}}}}
}

router = APIRouter(
    prefix="/chat",
    tags=["chat"],
    dependencies=[Depends(authenticate_request)],
    responses=describe_errors(401, 422, 429),
)


@router.post(
    "", response_model=ChatEvent, response_class=Response, responses=_EVENT_STREAM_RESPONSE
)
async def stream_chat(body: ChatRequest) -> EventSourceResponse:
    raise NotImplementedError


@router.post("/moderate", responses=describe_errors(502, 504))
async def moderate_chat(body: ModerationRequest) -> ModerationResult:
    raise NotImplementedError


@router.post("/reports", status_code=204)
async def report_reply(body: ReportRequest) -> None:
    raise NotImplementedError
